import {createProductDraft} from '../../src/models/product';
import {THOUSANDTHS_PER_UNIT} from '../../src/models/quantity';
import type {Category, ModifierGroup, Product} from '../../src/models/types';
import {systemRandom} from '../../src/services/systemRandom';
import {CATEGORIES, DISHES, MODIFIER_GROUPS, type SampleDish} from './menu';

export interface SampleCatalog {
  categories: Category[];
  modifierGroups: ModifierGroup[];
  items: {dish: SampleDish; product: Product}[];
}

export function createSampleCatalog(updatedAt: string): SampleCatalog {
  const createId = systemRandom.createUuid;
  const categories = CATEGORIES.map((name, sort) => ({id: createId(), name, sort, updatedAt}));
  const modifierGroups = MODIFIER_GROUPS.map(group => ({
    ...group,
    id: createId(),
    options: Object.entries(group.options).map(([name, price]) => ({id: createId(), name, price})),
    updatedAt,
  }));

  function buildDishProduct(dish: SampleDish): Product {
    const draft = createProductDraft({
      id: createId(),
      categoryId: categories.find(({name}) => name === dish.category)?.id,
      name: dish.name,
      price: dish.price,
      cost: dish.cost,
      ...(dish.isWeighed && {unitType: 'weight', unitLabel: 'kg'}),
      tracksStock: dish.stock !== undefined,
      lowStockThousandths: (dish.lowStock ?? 0) * THOUSANDTHS_PER_UNIT,
      isSoldOut: dish.isSoldOut ?? false,
      variants: Object.entries(dish.variants ?? {}).map(([name, priceDelta]) => ({
        id: createId(),
        name,
        priceDelta,
        tracksStock: false,
      })),
      modifierGroupIds: modifierGroups
        .filter(({name}) => dish.modifierGroups?.includes(name))
        .map(({id}) => id),
    });
    return {...draft, updatedAt};
  }

  return {
    categories,
    modifierGroups,
    items: DISHES.map(dish => ({dish, product: buildDishProduct(dish)})),
  };
}
