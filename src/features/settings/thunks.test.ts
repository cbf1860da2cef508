import {addProduct, payCart} from '../../../dev/testing/actions';
import {startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {addCustomAmountToCart} from '../cart/thunks';
import {selectStore} from './selectors';
import {updateStore} from './thunks';

let device;

beforeEach(async () => {
  device = await startOfflineDevice();
});

afterEach(() => device.runtime.stop());

const changeCurrency = () => device.dispatch(updateStore({currency: 'USD'}));

test('a new currency brings its exponent', async () => {
  await changeCurrency();

  expect(selectStore(device.state)).toMatchObject({currency: 'USD', currencyExponent: 2});
});

test('a product locks the currency', async () => {
  await device.dispatch(addProduct());

  await expect(changeCurrency()).rejects.toMatchObject({code: 'currencyLocked'});
});

test('a sale without any product locks the currency', async () => {
  await device.dispatch(addCustomAmountToCart('Parking', 2000));
  await device.dispatch(payCart());

  await expect(changeCurrency()).rejects.toMatchObject({code: 'currencyLocked'});
});

test('refuses a name of more than 60 characters', async () => {
  await expect(device.dispatch(updateStore({name: 'x'.repeat(61)}))).rejects.toMatchObject({
    code: 'invalidName',
  });
});
