import {screen} from '@testing-library/react-native';

import {FakeFailure} from '../../../dev/fakeServer/types';
import {actAs, addProduct} from '../../../dev/testing/actions';
import {fill, press, selectOption, startTestApp} from '../../../dev/testing/testApp';
import {selectProducts} from '../../features/catalog/selectors';
import {createRange} from '../../utils/collections';

const TEA = {row: 2, name: 'Tea', price: 6000};
const UNKNOWN_TABLE = {
  layout: {hasHeader: true, columns: []},
  sampleRows: [
    ['Artikel', 'Preis'],
    ['Tea', '6000'],
  ],
};

let app;
let sentSources;

beforeEach(async () => {
  app = await startTestApp();
  sentSources = [];
});

/** Makes the server answer with each of `previews` in turn, and then keep to the last. */
function answerWith(...previews) {
  app.server.routes['POST /menu-previews'] = ({body}) => {
    const preview = previews[Math.min(sentSources.length, previews.length - 1)];
    sentSources.push(body);
    return {status: 200, body: {status: 'read', products: [], errors: [], ...preview}};
  };
}

async function pickFile(result = {status: 'picked', fileName: 'menu.csv', base64: 'bWVudQ=='}) {
  app.services.documentPicker.pickSpreadsheet = async () => result;
  await app.render('MenuImport');
  await press('Choose a file');
}

const createError = fields => ({row: 3, severity: 'error', message: '', ...fields});

test('imports a list that is pasted from the clipboard', async () => {
  answerWith({products: [TEA]});
  app.services.clipboard.setText('Tea 6k');
  await app.render('MenuImport');

  await press('Paste what you copied');
  await press('Preview list');
  await press('Import 1 product');

  expect(await screen.findByText('Your menu is ready to sell')).toBeVisible();
  expect(sentSources).toEqual([{text: 'Tea 6k'}]);
  expect(selectProducts(app.state)).toMatchObject([{name: 'Tea', price: 6000}]);
});

test('keeps the list when going back from its preview', async () => {
  answerWith({products: [TEA]});
  await app.render('MenuImport');
  await fill('Or paste a list', 'Tea 6k');
  await press('Preview list');

  await press('Back');

  expect(await screen.findByDisplayValue('Tea 6k')).toBeVisible();
});

test('shows what would change before anything is saved', async () => {
  await app.dispatch(addProduct({name: 'Tea', price: 5000}));
  answerWith({products: [TEA]});

  await pickFile();

  expect(await screen.findByText('Price: Rp5.000 → Rp6.000')).toBeVisible();
  expect(selectProducts(app.state)).toMatchObject([{price: 5000}]);
});

test('names the row, field and value of an unreadable row', async () => {
  const error = {code: 'invalid_number', field: 'price', value: 'ask', productName: 'Coffee'};
  answerWith({errors: [createError(error)]});

  await pickFile();

  expect(await screen.findByText('Row 3 · Coffee')).toBeVisible();
  expect(screen.getByText('Price “ask” is not a number.')).toBeVisible();
});

test('reads a file that is not Unicode with one tap on Western', async () => {
  answerWith({status: 'needs_encoding'}, {products: [TEA]});
  await pickFile();

  await press('Western');

  expect(await screen.findByText('Tea')).toBeVisible();
  expect(sentSources[1]).toEqual({base64: 'bWVudQ==', encoding: 'windows-1252'});
});

test('sends the columns that the owner picks', async () => {
  answerWith({status: 'needs_columns', table: UNKNOWN_TABLE}, {products: [TEA]});
  await pickFile();

  await selectOption('Name', 'Artikel');
  await selectOption('Price', 'Preis');
  await press('Continue');

  expect(await screen.findByText('Ready to import')).toBeVisible();
  expect(sentSources[1].layout.columns).toEqual([
    {field: 'name', index: 0},
    {field: 'price', index: 1},
  ]);
});

test('asks for the name column before it continues', async () => {
  answerWith({status: 'needs_columns', table: UNKNOWN_TABLE});
  await pickFile();

  await press('Continue');

  expect(screen.getByText('Choose the column with the product names.')).toBeVisible();
});

test('asks how numbers are written when one is ambiguous', async () => {
  answerWith({errors: [createError({code: 'ambiguous_number'})]}, {products: [TEA]});
  await pickFile();

  await press(/1\.250,50/, 'radio');

  expect(await screen.findByText('Tea')).toBeVisible();
  expect(sentSources[1].decimalSeparator).toBe('comma');
});

test('previews another sheet of the workbook', async () => {
  const warning = {row: 0, code: 'sheet_not_read', severity: 'warning', value: 'Drinks'};
  answerWith({errors: [createError(warning)]}, {products: [TEA]});
  await pickFile();

  await press(/Drinks/);

  expect(await screen.findByText('Tea')).toBeVisible();
  expect(sentSources[1].sheetName).toBe('Drinks');
});

test('names the product limit instead of offering to import', async () => {
  await app.dispatch(addProduct());
  answerWith({products: createRange(0, 2000).map(row => ({...TEA, row, name: `Dish ${row}`}))});

  await pickFile();

  expect(await screen.findByText(/up to 2000 products, and this would make 2001/)).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Import/})).toBeNull();
});

test('says why a whole file is refused', async () => {
  answerWith({status: 'refused', errors: [createError({row: 0, code: 'damaged_file'})]});

  await pickFile();

  expect(await screen.findByText(/It is damaged/)).toBeVisible();
});

test('names the size limit of a file', async () => {
  await pickFile({status: 'tooLarge'});

  expect(screen.getByText(/over 3.7 MB/)).toBeVisible();
});

test('reads the same file on Retry after being offline', async () => {
  answerWith({products: [TEA]});
  app.services.network.setConnected(false);
  await pickFile();
  await screen.findByText("You're offline");

  await app.setConnected(true);
  await press('Retry');

  expect(await screen.findByText('Tea')).toBeVisible();
});

test("shows the server's refusal", async () => {
  app.server.routes['POST /menu-previews'] = () => {
    throw new FakeFailure(429, 'rate_limited');
  };

  await pickFile();

  expect(await screen.findByText(/Too many tries/)).toBeVisible();
});

test('returns to the preview when saving fails', async () => {
  answerWith({products: [TEA]});
  await pickFile();
  await screen.findByText('Tea');

  app.services.disk.failNext('setMany');
  await press('Import 1 product');

  expect(await screen.findByText(/The import stopped. Not saved/)).toBeVisible();
});

test('is closed to an employee who may not edit products', async () => {
  await app.dispatch(actAs('Cashier'));

  await app.render('MenuImport');

  expect(await screen.findByText('Not allowed')).toBeVisible();
});
