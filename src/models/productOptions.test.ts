import {createProductDraft} from './product';
import {
  findLowTotalStock,
  listDefaultOptionIds,
  listModifierGroups,
  listVariantChoices,
  toggleOption,
} from './productOptions';

const regular = {id: 'regular', name: 'Regular', priceDelta: 0, tracksStock: false};
const large = {id: 'large', name: 'Large', priceDelta: 2000, tracksStock: true};
const spice = {
  id: 'spice',
  allowsMultiple: false,
  options: [
    {id: 'hot', price: 1000},
    {id: 'mild', price: 0},
  ],
};
const toppings = {id: 'toppings', allowsMultiple: true, options: [{id: 'egg', price: 3000}]};

const createTea = fields => createProductDraft({id: 'tea', name: 'Tea', price: 5000, ...fields});

test('offers the plain product when no variant has the base price', () => {
  expect(listVariantChoices(createTea({variants: [large]}))).toEqual([undefined, large]);
});

test('offers only the variants when one has the base price', () => {
  expect(listVariantChoices(createTea({variants: [regular, large]}))).toEqual([regular, large]);
});

test('skips a deleted modifier group', () => {
  const tea = createTea({modifierGroupIds: ['deleted', 'spice']});

  expect(listModifierGroups(tea, {spice})).toEqual([spice]);
});

test('preselects the free option of a choose-one group, and no topping', () => {
  expect(listDefaultOptionIds([spice, toppings])).toEqual(['mild']);
});

test('replaces the option of a choose-one group', () => {
  expect(toggleOption(['mild', 'egg'], spice, 'hot')).toEqual(['egg', 'hot']);
});

test('deselects a selected topping', () => {
  expect(toggleOption(['mild', 'egg'], toppings, 'egg')).toEqual(['mild']);
});

test('reports no low stock while an untracked variant can be sold', () => {
  expect(findLowTotalStock(createTea({variants: [regular, large]}), {large: 0})).toBeUndefined();
});

test('reports stock at the threshold as low', () => {
  const tea = createTea({tracksStock: true, lowStockThousandths: 3000});

  expect(findLowTotalStock(tea, {tea: 3000})).toBe(3000);
});
