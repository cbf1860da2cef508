import type {MenuField, MenuLayout, MenuTable} from './types';

const VALUE_FIELDS: MenuField[] = ['price', 'cost', 'stock', 'lowStock'];

export function findColumnIndex(layout: MenuLayout, field: MenuField): number | undefined {
  return layout.columns.find(column => column.field === field)?.index;
}

/** Gives `field` the column at `index`, or none. A column holds one field, so another loses it. */
export function assignColumn(layout: MenuLayout, field: MenuField, index?: number): MenuLayout {
  const others = layout.columns.filter(column => column.field !== field && column.index !== index);
  return {...layout, columns: index === undefined ? others : [...others, {field, index}]};
}

/** Returns true when the layout has at least one value to import beside the name. */
export function hasValueColumn(layout: MenuLayout): boolean {
  return layout.columns.some(column => VALUE_FIELDS.includes(column.field));
}

/** Returns the titles of the header's columns that are not imported. */
export function listUnusedTitles({layout, sampleRows: [titles = []]}: MenuTable): string[] {
  const usedIndexes = new Set(layout.columns.map(column => column.index));
  return layout.hasHeader ? titles.filter((title, index) => title && !usedIndexes.has(index)) : [];
}
