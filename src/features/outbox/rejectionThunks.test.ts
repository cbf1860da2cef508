import {ScriptedServer} from '../../../dev/testing/scriptedServer';
import {selectCart} from '../cart/selectors';
import {addCustomAmountToCart} from '../cart/thunks';
import {openOrderInCart, saveCartAsOrder} from '../orders/thunks';
import {selectStore} from '../settings/selectors';
import {discardRejectedRows} from './rejectionThunks';

describe('when the rejected rows of the order in the cart are discarded', () => {
  let server;
  let device;
  let order;

  beforeEach(async () => {
    server = new ScriptedServer();
    device = await server.startDevice();
    await device.dispatch(addCustomAmountToCart('Satay', 20_000));
    order = await device.dispatch(saveCartAsOrder());
    await device.dispatch(openOrderInCart(order.id));
    server.answerRow = () => ({status: 'rejected', code: 'limit_exceeded'});
    await device.reconnect();
    server.answerRow = () => ({status: 'applied'});
  });

  afterEach(() => device.runtime.stop());

  async function discardOrder() {
    await device.dispatch(discardRejectedRows([order.id]));
    await device.reconnect();
  }

  test('the cart saves all its lines as a new order if the server lacks the order', async () => {
    await discardOrder();

    await device.dispatch(saveCartAsOrder());
    await device.reconnect();

    const [{action}] = server.listPushes().at(-1);
    expect(action.saveOrder.order.id).not.toBe(order.id);
    expect(action.saveOrder.order.lines).toMatchObject([{name: 'Satay'}]);
  });

  test("the cart goes on editing the server's version if there is one", async () => {
    const data = {store: selectStore(device.state), orders: [{...order, name: 'Table 4'}]};
    server.intercept = ({url}) => (url === '/sync/lookup' ? {status: 200, data} : undefined);

    await discardOrder();

    expect(selectCart(device.state)).toMatchObject({savedOrder: {id: order.id}, name: 'Table 4'});
  });
});
