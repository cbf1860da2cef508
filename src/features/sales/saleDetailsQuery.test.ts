import {receiveChanges} from '../../../dev/testing/offlineDevice';
import {createTestSale} from '../../../dev/testing/sales';
import {ScriptedServer} from '../../../dev/testing/scriptedServer';
import {calculateRefund, createReceivable} from '../../models/receivable';
import {recordRepayment} from '../receivables/thunks';
import {loadSaleDetails} from './saleDetailsQuery';

const OLD_SALE = createTestSale({
  total: 40_000,
  businessDate: '2026-06-01',
  transactions: [{method: 'receivable', amount: 40_000, customerName: 'Budi'}],
});
const DEBT = createReceivable(OLD_SALE);

let device;

beforeEach(async () => {
  const server = new ScriptedServer();
  server.intercept = ({url}) =>
    url === '/sync/lookup'
      ? {status: 200, data: {sales: [OLD_SALE], receivables: [DEBT]}}
      : {status: 503};
  device = await server.startDevice();
  await device.dispatch(receiveChanges({receivables: [DEBT]}));
  await device.reconnect();
});

afterEach(() => device.runtime.stop());

test.each([25_000, 40_000])(
  'the refund of a sale that only the server holds includes an unsynced repayment of %i',
  async amount => {
    await device.dispatch(recordRepayment({receivableIds: [DEBT.id], amount, method: 'cash'}));

    const {sale, receivable} = await device.dispatch(loadSaleDetails(OLD_SALE.id));

    expect(calculateRefund(sale, receivable)).toEqual({total: amount, cash: amount});
  },
);
