import {createRange} from '../../utils/collections';
import {createProductDraft} from '../product';
import {planImport} from './plan';

const CATEGORIES = {hot: {id: 'hot', name: 'Hot'}, cold: {id: 'cold', name: 'Cold'}};
const LARGE = {id: 'large', name: 'Large', priceDelta: 2000, tracksStock: false};

const createTea = (fields = {}) =>
  createProductDraft({id: 'tea', name: 'Sweet Tea', categoryId: 'hot', price: 5000, ...fields});

function planRows(rows, products = [createTea()], {errors = [], ...catalog} = {}) {
  const menuProducts = rows.map((row, index) => ({row: index + 2, name: 'Sweet Tea', ...row}));
  return planImport(
    {status: 'read', products: menuProducts, errors},
    {
      productsById: Object.fromEntries(products.map(product => [product.id, product])),
      categoriesById: CATEGORIES,
      stockLevels: {},
      canEditStock: true,
      ...catalog,
    },
  );
}

describe('identity', () => {
  test('ignores letter case and spacing', () => {
    const plan = planRows([{name: 'SWEET  tea', category: 'hot', price: 5000}]);

    expect(plan.unchanged).toMatchObject([{existingId: 'tea'}]);
  });

  test('takes the same name in another category as a new product', () => {
    expect(planRows([{category: 'Cold', price: 6000}]).added).toHaveLength(1);
  });

  test('finds a row without a category by its name, and keeps the category', () => {
    const plan = planRows([{price: 6000}]);

    expect(plan.changed).toMatchObject([{product: {id: 'tea', categoryId: 'hot'}}]);
  });

  test('reports a row without a category whose name is in two categories', () => {
    const products = [createTea(), createTea({id: 'iced', categoryId: 'cold'})];

    expect(planRows([{price: 6000}], products).errors).toMatchObject([
      {row: 2, code: 'ambiguous_product'},
    ]);
  });

  test('never gives one product to two rows', () => {
    const plan = planRows([{price: 4000}, {category: 'Hot', price: 5000}]);

    expect(plan.added).toMatchObject([{menuProduct: {row: 2}}]);
  });
});

describe('changes', () => {
  test('lists only the values that differ', () => {
    const plan = planRows([{price: 5000, cost: 1500, tracksStock: true, stockThousandths: 9000}]);

    expect(plan.changed[0].changes).toEqual([
      {field: 'cost', before: undefined, after: 1500},
      {field: 'stock', before: undefined, after: 9000},
    ]);
  });

  test('finds no change in stock that equals the current level', () => {
    const plan = planRows(
      [{tracksStock: true, stockThousandths: 9000}],
      [createTea({tracksStock: true})],
      {stockLevels: {tea: 9000}},
    );

    expect(plan.unchanged).toHaveLength(1);
  });

  test('leaves stock out for an employee who may not edit it', () => {
    const plan = planRows([{tracksStock: true, stockThousandths: 9000}], [createTea()], {
      canEditStock: false,
    });

    expect(plan).toMatchObject({changed: [], isStockOmitted: true});
  });

  test('keeps a product that is sold by width so', () => {
    const plan = planRows([{unitLabel: 'cm'}], [createTea({unitType: 'width', unitLabel: 'm'})]);

    expect(plan.changed[0].product).toMatchObject({unitType: 'width', unitLabel: 'cm'});
  });
});

describe('variants', () => {
  test('stores their prices as differences from the base price', () => {
    const variants = [
      {name: 'Small', price: 4000},
      {name: 'Large', price: 7000},
    ];

    const plan = planRows([{price: 4000, isPriceFromVariants: true, variants}], []);

    expect(plan.added[0].product).toMatchObject({
      price: 4000,
      variants: [{priceDelta: 0}, {priceDelta: 3000}],
    });
  });

  test('keeps the base price and the variants that the menu does not list', () => {
    const row = {price: 9000, isPriceFromVariants: true, variants: [{name: 'Jug', price: 9000}]};

    const plan = planRows([row], [createTea({variants: [LARGE]})]);

    expect(plan.changed[0].product).toMatchObject({
      price: 5000,
      variants: [LARGE, {name: 'Jug', priceDelta: 4000}],
    });
  });

  test('counts stock on the variant, and not also on the product', () => {
    const row = {tracksStock: true, variants: [{name: 'large', stockThousandths: 4000}]};

    const [planned] = planRows([row], [createTea({variants: [LARGE]})]).changed;

    expect(planned.stockCounts).toEqual({large: 4000});
    expect(planned.product).toMatchObject({tracksStock: false, variants: [{tracksStock: true}]});
  });
});

describe('conflicts', () => {
  const fiftyVariants = createRange(0, 50).map(index => ({name: `Size ${index}`, price: 5000}));

  test.each([
    ['price_required', {name: 'Coffee'}],
    ['price_required', {variants: [{name: 'Jug'}]}],
    ['stock_not_whole', {tracksStock: true, stockThousandths: 1500}],
    ['variant_price_out_of_range', {price: 900_000_000}],
    ['too_many_product_variants', {variants: fiftyVariants}],
  ])('reports %s', (code, row) => {
    expect(planRows([row], [createTea({variants: [LARGE]})]).errors).toMatchObject([{code}]);
  });

  test('drops the warning of a row that is left out', () => {
    const errors = [{row: 2, code: 'missing_price', severity: 'warning'}];

    expect(planRows([{}], [], {errors}).warnings).toEqual([]);
  });

  test('names the variant limit that the store would pass', () => {
    const rows = createRange(0, 80).map(index => ({
      name: `Dish ${index}`,
      price: 5000,
      variants: fiftyVariants,
    }));

    expect(planRows(rows, [createTea({variants: [LARGE]})]).exceededLimit).toEqual({
      code: 'variantLimit',
      count: 4001,
      limit: 4000,
    });
  });
});
