import assert from 'node:assert/strict';
import {setImmediate as waitForIdle} from 'node:timers/promises';
import {retryRejectedRows} from '../../src/features/outbox/rejectionThunks';
import {selectRejections} from '../../src/features/outbox/selectors';
import {createEmptyStore} from '../testing/testLogin';
import {checkDevice} from './deviceChecks';
import {EVENTS} from './events';
import type {SimulatedAccount} from './ledger';
import type {SimulatedPhone} from './phone';
import {checkServer, readServerSnapshot} from './serverChecks';
import {createRandomProduct} from './userActions';
import type {World} from './world';

const STEP_COUNT = 400;
const INITIAL_PRODUCT_COUNT = 4;
const MAIN_ACCOUNT_PROBABILITY = 0.8;

async function createStore(world: World, phone: SimulatedPhone, account: SimulatedAccount) {
  await world.signIn(phone, account);
  account.userId = phone.device.account.id;
  await phone.device.dispatch(createEmptyStore());
  await world.sync(phone);
  for (let index = 0; index < INITIAL_PRODUCT_COUNT; index++) {
    const action = {name: 'add product', weight: 1, isPushed: true, create: createRandomProduct};
    await world.performAction(phone, action);
  }
  await world.sync(phone);
}

async function runStep(world: World): Promise<void> {
  const {random, accounts, phones} = world;
  const phone = random.pickItem(phones);
  const account = accounts[random.draw(MAIN_ACCOUNT_PROBABILITY) ? 0 : 1];
  const event = random.pickWeighted(EVENTS);
  assert(phone && account && event);
  if (!phone.isRunning) {
    await phone.launch();
  } else if (phone.runtime.getSnapshot().status === 'signedOut') {
    world.countEvent('sign-in');
    await world.signIn(phone, account);
  } else {
    world.countEvent(event.name);
    await event.run(world, phone);
  }
  await waitForIdle();
}

/** Starts the app afresh, so that only what was stored counts, and syncs `account`. */
async function relaunchAndSync(world: World, phone: SimulatedPhone, account: SimulatedAccount) {
  await phone.launch();
  await world.signIn(phone, account);
  await world.sync(phone);
}

async function retryAllRows(world: World, phone: SimulatedPhone): Promise<void> {
  const recordIds = selectRejections(phone.device.state).map(({recordId}) => recordId);
  await phone.device.dispatch(retryRejectedRows(recordIds));
  await world.sync(phone);
}

/** Only a void or repayment of a sale that the owner discarded can stay rejected. */
async function discardOrphanedRows(world: World, phone: SimulatedPhone, account: SimulatedAccount) {
  for (const {recordId, code} of selectRejections(phone.device.state)) {
    assert(['unknown_record', 'depends_on_rejected'].includes(code), `a row stays ${code}`);
    assert(
      !account.model.sales.has(recordId),
      `a row of the stored sale ${recordId} stays rejected`,
    );
    await world.discardRows(phone, account, recordId);
  }
}

async function convergeAndCheck(world: World, account: SimulatedAccount): Promise<void> {
  for (const phone of world.phones) {
    await relaunchAndSync(world, phone, account);
    // A retried sale can land behind its own void, which then takes a second retry.
    await retryAllRows(world, phone);
    await retryAllRows(world, phone);
    await discardOrphanedRows(world, phone, account);
    await world.sync(phone);
  }
  const snapshot = await readServerSnapshot(world.server, account.userId);
  checkServer(account, snapshot);
  snapshot.sales.filter(sale => sale.isPaidTwice).forEach(() => world.countEvent('paid twice'));
  for (const phone of world.phones) {
    await world.sync(phone);
    await checkDevice(phone.device, snapshot);
  }
}

/** Runs one seed, and rejects with the first broken invariant. */
export async function runScenario(world: World): Promise<void> {
  const [firstPhone] = world.phones;
  assert(firstPhone);
  try {
    await firstPhone.launch();
    for (const account of [...world.accounts].reverse()) {
      await createStore(world, firstPhone, account);
    }
    world.setFaults(true);
    for (let step = 0; step < STEP_COUNT; step++) {
      await runStep(world);
    }
    world.setFaults(false);
    for (const account of world.accounts) {
      await convergeAndCheck(world, account);
    }
  } finally {
    world.phones.forEach(phone => phone.kill());
  }
}
