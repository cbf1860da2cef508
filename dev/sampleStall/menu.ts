import type {ProductDraft} from '../../src/models/product';

export interface SampleDish extends Pick<ProductDraft, 'name' | 'price' | 'cost'> {
  category: string;
  /** The relative frequency of sales. */
  popularity: number;
  /** What is left after the sample's sales. Omitted when stock is not tracked. */
  stock?: number;
  lowStock?: number;
  isWeighed?: boolean;
  isSoldOut?: boolean;
  /** Price deltas by name. */
  variants?: Record<string, number>;
  modifierGroups?: string[];
}

export const CATEGORIES = ['Meals', 'Drinks', 'Snacks', 'Sides'];

export const MODIFIER_GROUPS = [
  {name: 'Spice', allowsMultiple: false, options: {Mild: 0, Medium: 0, Hot: 0, 'Extra hot': 1000}},
  {name: 'Toppings', allowsMultiple: true, options: {Egg: 4000, Meatballs: 5000, Wontons: 3000}},
];

export const DISHES: SampleDish[] = [
  {category: 'Meals', name: 'Nasi Goreng', price: 18_000, cost: 8000, popularity: 9},
  {
    category: 'Meals',
    name: 'Mie Ayam',
    price: 15_000,
    cost: 6500,
    popularity: 7,
    variants: {Regular: 0, Large: 2000, Jumbo: 6000},
    modifierGroups: ['Spice', 'Toppings'],
  },
  {
    category: 'Meals',
    name: 'Bakso Urat',
    price: 17_000,
    cost: 8500,
    popularity: 4,
    stock: 24,
    lowStock: 5,
  },
  {
    category: 'Meals',
    name: 'Ayam Geprek',
    price: 16_000,
    cost: 9000,
    popularity: 5,
    stock: 3,
    lowStock: 5,
  },
  {category: 'Meals', name: 'Sate Ayam', price: 20_000, cost: 11_000, popularity: 3},
  {
    category: 'Meals',
    name: 'Lele Goreng',
    price: 14_000,
    cost: 7000,
    popularity: 2,
    isSoldOut: true,
  },
  {
    category: 'Meals',
    name: 'Gado-Gado',
    price: 13_000,
    cost: 5500,
    popularity: 2,
    modifierGroups: ['Spice'],
  },
  {
    category: 'Drinks',
    name: 'Es Teh',
    price: 5000,
    cost: 1500,
    popularity: 14,
    stock: 120,
    lowStock: 10,
  },
  {
    category: 'Drinks',
    name: 'Kopi Susu',
    price: 8000,
    cost: 3000,
    popularity: 4,
    variants: {Hot: 0, Iced: 2000},
  },
  {
    category: 'Drinks',
    name: 'Es Jeruk',
    price: 7000,
    cost: 2500,
    popularity: 4,
    stock: -2,
    lowStock: 5,
  },
  {category: 'Drinks', name: 'Teh Hangat', price: 4000, cost: 1000, popularity: 2},
  {
    category: 'Drinks',
    name: 'Air Mineral',
    price: 4000,
    cost: 2500,
    popularity: 2,
    stock: 46,
    lowStock: 12,
  },
  {
    category: 'Snacks',
    name: 'Kerupuk',
    price: 60_000,
    cost: 38_000,
    popularity: 1,
    isWeighed: true,
    stock: 2.75,
    lowStock: 1,
  },
  {category: 'Snacks', name: 'Roti Bakar', price: 12_000, cost: 5000, popularity: 2},
  {category: 'Snacks', name: 'Jagung Bakar', price: 9000, popularity: 1},
  {category: 'Sides', name: 'Telur Dadar', price: 5000, cost: 2500, popularity: 2},
  {category: 'Sides', name: 'Tempe Mendoan', price: 6000, cost: 2000, popularity: 3},
  {category: 'Sides', name: 'Sambal Bawang', price: 2000, cost: 700, popularity: 1},
];
