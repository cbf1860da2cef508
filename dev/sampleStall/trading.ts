import {shiftDate} from '../../src/models/businessDate';
import type {Line, PaymentMethod} from '../../src/models/types';
import type {Clock} from '../../src/services/types';
import {MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE} from '../../src/utils/time';
import type {SampleCatalog} from './catalog';
import {SampleLedger, type Moment} from './SampleLedger';

const DAY_COUNT = 30;
const SALE_HOURS = [
  7, 8, 8, 9, 10, 11, 11, 12, 12, 12, 12, 13, 13, 13, 14, 15, 16, 17, 18, 18, 19, 19, 20,
];
const METHODS: PaymentMethod[] = [
  'cash',
  'cash',
  'cash',
  'cash',
  'cash',
  'ewallet',
  'ewallet',
  'transfer',
];

const DEBTS = [
  {
    daysAgo: 12,
    customerName: 'Agus',
    dishName: 'Lele Goreng',
    quantity: 6,
    repaidAmount: 20_000,
    dueInDays: -3,
  },
  {daysAgo: 9, customerName: 'Wati', dishName: 'Nasi Goreng', quantity: 2, repaidAmount: 36_000},
  {daysAgo: 6, customerName: 'Pak Yono', dishName: 'Sate Ayam', quantity: 6, repaidAmount: 75_000},
  {
    daysAgo: 3,
    customerName: 'Rina',
    dishName: 'Bakso Urat',
    quantity: 3,
    repaidAmount: 0,
    dueInDays: 15,
  },
  {
    daysAgo: 2,
    customerName: 'Budi',
    dishName: 'Mie Ayam',
    quantity: 2,
    repaidAmount: 10_000,
    dueInDays: 5,
  },
];

/** Returns a function that picks list items in the same order on every run (Park-Miller). */
function createPicker() {
  let state = 20_240_117;
  return function pickItem<Item>(items: readonly Item[]): Item {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length] as Item;
  };
}

/** Returns the actions of a month of trading that ends now. The first employee is the owner. */
export function createSampleTrading(
  catalog: SampleCatalog,
  employeeIds: [string, ...string[]],
  clock: Clock,
) {
  const pickItem = createPicker();
  const ledger = new SampleLedger(catalog, clock.getUtcOffsetMinutes());
  const nowMs = clock.getTimeMs();
  const elapsedTodayMs = (nowMs + clock.getUtcOffsetMinutes() * MS_PER_MINUTE) % MS_PER_DAY;
  const createOwnerMoment = (timeMs: number): Moment => ({timeMs, employeeId: employeeIds[0]});
  const today = ledger.createStamp(createOwnerMoment(nowMs)).businessDate;
  const weightedItems = catalog.items.flatMap(item =>
    Array.from({length: item.dish.popularity}, () => item),
  );

  /** Today's hours are compressed into the time that has passed, so that nothing is in the future. */
  function getTimeMs(daysAgo: number, hour: number): number {
    const scale = daysAgo === 0 ? Math.min(1, elapsedTodayMs / (22 * MS_PER_HOUR)) : 1;
    return Math.round(nowMs - elapsedTodayMs - daysAgo * MS_PER_DAY + hour * MS_PER_HOUR * scale);
  }

  function pickLines(): Line[] {
    const items = new Set(
      Array.from({length: pickItem([1, 2, 2, 3])}, () => pickItem(weightedItems)),
    );
    return [...items].map(({dish, product}) =>
      ledger.createLine(dish.name, pickItem(dish.isWeighed ? [0.25, 0.5] : [1, 1, 1, 2, 2, 3]), {
        variant: pickItem(product.variants),
      }),
    );
  }

  function tradeDay(daysAgo: number): void {
    const saleCount =
      24 - Math.floor(daysAgo / 3) + pickItem([-3, -1, 0, 2, 4]) + (daysAgo === 0 ? 6 : 0);
    const hours = Array.from(
      {length: saleCount},
      () => pickItem(SALE_HOURS) + pickItem(SALE_HOURS) / 23,
    );
    ledger.recordCash(createOwnerMoment(getTimeMs(daysAgo, 6.5)), {
      kind: 'opening',
      amount: 200_000,
    });
    hours
      .sort((a, b) => a - b)
      .forEach((hour, index) => {
        const moment = {timeMs: getTimeMs(daysAgo, hour), employeeId: pickItem(employeeIds)};
        const isVoided = daysAgo % 8 === 0 && index === saleCount - 3;
        const sale = ledger.sell(moment, pickLines(), {
          payment: {method: isVoided ? 'cash' : pickItem(METHODS)},
          discount: index === 7 ? {kind: 'percent', value: 1000} : undefined,
        });
        if (isVoided) {
          ledger.voidCashSale(
            createOwnerMoment(moment.timeMs + 1000),
            sale,
            pickItem(['Rang up the wrong dish', 'Customer left']),
          );
        }
      });
    ledger.recordCash(createOwnerMoment(getTimeMs(daysAgo, 10)), {
      kind: 'out',
      amount: pickItem([15_000, 25_000]),
      note: pickItem(['Ice', 'Gas refill', 'Chillies']),
    });
  }

  function recordDebt({
    daysAgo,
    customerName,
    dishName,
    quantity,
    repaidAmount,
    dueInDays,
  }: (typeof DEBTS)[number]): void {
    const dueDate = dueInDays === undefined ? undefined : shiftDate(today, dueInDays);
    const sale = ledger.sell(
      createOwnerMoment(getTimeMs(daysAgo, 21)),
      [ledger.createLine(dishName, quantity)],
      {payment: {method: 'receivable', customerName, dueDate}},
    );
    if (repaidAmount > 0) {
      ledger.repay(createOwnerMoment(getTimeMs(daysAgo - 1, 17)), sale, repaidAmount);
    }
  }

  function recordWaitingOrders(): void {
    const createRecentMoment = (minuteCount: number) =>
      createOwnerMoment(nowMs - minuteCount * MS_PER_MINUTE);
    const cancelledOrder = ledger.saveOrder(createRecentMoment(25), 'Table 4', [
      ledger.createLine('Gado-Gado', 2),
    ]);
    ledger.cancelOrder(createRecentMoment(20), cancelledOrder, 'Could not wait');
    ledger.saveOrder(createRecentMoment(14), 'Table 2', [
      ledger.createLine('Mie Ayam', 2, {note: 'No spring onion'}),
      ledger.createLine('Es Jeruk', 2),
    ]);
    ledger.sell(
      createRecentMoment(6),
      [ledger.createLine('Sate Ayam', 1, {note: 'Sauce on the side'})],
      {
        name: 'Takeaway, Dewi',
        payment: {method: 'ewallet'},
        isInProgress: true,
      },
    );
    ledger.saveOrder(createRecentMoment(1), 'Table 5', [ledger.createLine('Bakso Urat', 3)]);
  }

  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
    tradeDay(daysAgo);
  }
  DEBTS.forEach(recordDebt);
  recordWaitingOrders();
  return ledger.actions;
}
