import type {IconName} from '../components/Icon';

export const TAB_NAMES = ['Home', 'Cashier', 'Orders', 'History', 'Products'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export const TAB_ICONS: Record<TabName, {selected: IconName; unselected: IconName}> = {
  Home: {selected: 'home-variant', unselected: 'home-variant-outline'},
  Cashier: {selected: 'calculator-variant', unselected: 'calculator-variant-outline'},
  Orders: {selected: 'clipboard-text', unselected: 'clipboard-text-outline'},
  History: {selected: 'receipt-text', unselected: 'receipt-text-outline'},
  Products: {selected: 'food', unselected: 'food-outline'},
};

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some(tabName => tabName === name);
}
