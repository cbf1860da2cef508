import {fireEvent, screen} from '@testing-library/react-native';

import {addProduct, sellProduct} from '../../../dev/testing/actions';
import {actWithPermissions} from '../../../dev/testing/actWithPermissions';
import {receiveChanges} from '../../../dev/testing/offlineDevice';
import {fill, press, selectOption, startTestApp} from '../../../dev/testing/testApp';
import {saveModifierGroup} from '../../features/catalog/modifierThunks';
import {
  selectCategories,
  selectModifierGroups,
  selectProducts,
} from '../../features/catalog/selectors';

async function openNewProduct(name = 'Iced Tea', price = '5000') {
  const app = await startTestApp();
  await app.render('ProductEdit');
  await fill('Name', name);
  await fill('Price', price);
  return app;
}

async function openStoredProduct(fields = {}, params = {}) {
  const app = await startTestApp();
  const productId = await app.dispatch(addProduct(fields));
  await app.render('ProductEdit', {productId, ...params});
  return {app, productId};
}

const getFirstProduct = app => selectProducts(app.state)[0];

describe('a new product', () => {
  test('reads 50.000 as 50000 in the Indonesian locale', async () => {
    const app = await openNewProduct('Catering box', '50.000');

    await press('Save product');

    expect(getFirstProduct(app).price).toBe(50_000);
  });

  test('shows the profit while the price and the cost are typed', async () => {
    await openNewProduct();

    await fill('Cost', '1.500');

    expect(screen.getByText('You make Rp3.500 on each (70%)')).toBeVisible();
  });

  test('is sold by weight, with decimal stock', async () => {
    const app = await openNewProduct('Kerupuk', '60000');
    await selectOption('Sold by', 'Weight');
    await press('Track stock', 'switch');
    await fill('In stock', '2,75');
    await fill('Warn me at', '0.5');

    await press('Save product');

    const product = getFirstProduct(app);
    expect(product).toMatchObject({unitType: 'weight', unitLabel: 'kg', lowStockThousandths: 500});
    expect(app.state.stock.levels[product.id]).toBe(2750);
  });

  test('goes into a category that is created from the form', async () => {
    const app = await openNewProduct();
    await press('New category');
    await fill('Category name', 'Drinks');
    await press('Save');

    await press('Save product');

    expect(getFirstProduct(app).categoryId).toBe(selectCategories(app.state)[0].id);
  });

  test('offers the chosen modifier groups', async () => {
    const app = await openNewProduct();
    await app.run(
      saveModifierGroup({
        id: 'sugar',
        name: 'Sugar',
        allowsMultiple: false,
        options: [{id: 'less', name: 'Less', price: 0}],
      }),
    );
    await press('Sugar', 'checkbox');

    await press('Save product');

    expect(getFirstProduct(app).modifierGroupIds).toEqual(['sugar']);
  });

  test('offers a modifier group that is created from the form', async () => {
    const app = await openNewProduct();
    await press('New modifier group');
    await fill('Group name', 'Sugar');
    await fill('Option 1', 'Less');
    await press('Save group');

    await press('Save product');

    expect(getFirstProduct(app).modifierGroupIds).toEqual([selectModifierGroups(app.state)[0].id]);
  });

  test('"Save & add another" starts a separate product in the same unit', async () => {
    const app = await openNewProduct('Kerupuk', '60000');
    await selectOption('Sold by', 'Weight');
    await press('Save & add another');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');

    await fill('Name', 'Peyek');
    await fill('Price per kg', '80000');
    await press('Save product');

    expect(selectProducts(app.state)).toMatchObject([
      {name: 'Kerupuk', price: 60_000, unitLabel: 'kg'},
      {name: 'Peyek', price: 80_000, unitLabel: 'kg'},
    ]);
  });

  test('leaves without a question after "Save & add another"', async () => {
    const app = await openNewProduct();
    await press('Save & add another');

    await press('Back');

    expect(app.routeName).not.toBe('ProductEdit');
  });
});

describe('the price field', () => {
  test('groups its digits', async () => {
    await openNewProduct('Kerupuk', '60000');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('60.000');
  });

  test('drops the group separators while it is focused', async () => {
    await openNewProduct('Kerupuk', '60000');

    await fireEvent(screen.getByLabelText('Price'), 'focus');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('60000');
  });
});

describe('bad input', () => {
  test.each([
    ['Name', '  ', 'Enter a name.'],
    ['Name', 'x'.repeat(81), 'Use 80 characters or fewer.'],
    ['Price', '', 'Enter a number.'],
    ['Price', '-5000', 'Cannot be negative.'],
    ['Price', '900.000.001', 'Must be Rp900.000.000 or less.'],
    ['Cost', '5k', 'Use digits only.'],
    ['In stock', '2,5', 'Pieces must be a whole number.'],
    ['Warn me at', '-1', 'Cannot be negative.'],
  ])('%s "%s" stays in its field with the message "%s"', async (label, text, expectedMessage) => {
    const app = await openNewProduct();
    await press('Track stock', 'switch');
    await fill(label, text);

    await press('Save product');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(selectProducts(app.state)).toEqual([]);
  });

  test('a hidden stock field does not block saving', async () => {
    const app = await openNewProduct();
    await press('Track stock', 'switch');
    await fill('In stock', 'many');
    await fill('Warn me at', 'few');
    await press('Track stock', 'switch');

    await press('Save product');

    expect(getFirstProduct(app).tracksStock).toBe(false);
  });

  test('a failed save keeps the form and says so', async () => {
    const app = await openNewProduct();
    app.services.disk.failNext('setMany');

    await press('Save product');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iced Tea');
  });

  test('leaving an edited form asks first', async () => {
    await openNewProduct();

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iced Tea');
  });
});

describe('a stored product', () => {
  test('a sale made while the form is open is not undone by saving', async () => {
    const {app, productId} = await openStoredProduct({stock: 10});
    await app.run(sellProduct(productId, 12));
    await fill('Price', '6000');

    await press('Save product');

    expect(getFirstProduct(app).price).toBe(6000);
    expect(app.state.stock.levels[productId]).toBe(-2000);
  });

  test('an edited stock field sets the level', async () => {
    const {app, productId} = await openStoredProduct({stock: 10});
    await fill('In stock', '7');

    await press('Save product');

    expect(app.state.stock.levels[productId]).toBe(7000);
  });

  test('a fractional level needs a new count before it is sold by the piece', async () => {
    await openStoredProduct({unitType: 'weight', unitLabel: 'kg', stock: 2.75});
    await selectOption('Sold by', 'Piece');

    await press('Save product');

    expect(screen.getByRole('alert')).toHaveTextContent('Pieces must be a whole number.');
  });

  test('the stock field is read-only without canEditStock', async () => {
    const app = await startTestApp();
    const productId = await app.dispatch(addProduct({stock: 10}));
    await app.dispatch(actWithPermissions('canEditProducts'));

    await app.render('ProductEdit', {productId});

    expect(screen.getByLabelText('In stock')).toHaveProp('readOnly', true);
  });

  test('a copy has its own variants and no stock', async () => {
    const variants = [{id: 'large', name: 'Large', priceDelta: 2000, tracksStock: true}];
    const {app} = await openStoredProduct({stock: 10, variants}, {isCopy: true});

    await press('Save product');

    const [original, copy] = selectProducts(app.state);
    expect(copy).toMatchObject({
      name: 'Iced Tea (copy)',
      variants: [{name: 'Large', priceDelta: 2000}],
    });
    expect(copy.variants[0].id).not.toBe('large');
    expect(app.state.stock.levels).toEqual({[original.id]: 10_000});
  });

  test('is saved under a new id after another phone deleted it', async () => {
    const {app, productId} = await openStoredProduct();
    await fill('Price', '6000');
    await app.run(
      receiveChanges({products: [{...getFirstProduct(app), deletedAt: '2027-01-10T05:00:00Z'}]}),
    );
    expect(screen.getByText(/deleted on another phone/)).toBeVisible();

    await press('Save product');

    const savedProduct = selectProducts(app.state).find(product => product.price === 6000);
    expect(savedProduct.id).not.toBe(productId);
  });

  test('deleting an edited product leaves the form without a second question', async () => {
    const {app} = await openStoredProduct();
    await fill('Price', '6000');
    await press('Delete product');

    await press('Delete');

    expect(selectProducts(app.state)).toEqual([]);
    expect(app.routeName).not.toBe('ProductEdit');
  });
});
