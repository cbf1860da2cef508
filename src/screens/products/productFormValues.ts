import type {ProductInput} from '../../features/catalog/productThunks';
import {formatAmountInput, type MoneyFormat} from '../../models/money';
import type {ProductDraft} from '../../models/product';
import {formatQuantityInput} from '../../models/quantity';
import type {Variant} from '../../models/types';
import type {Photo} from '../../services/types';

/** Null until it is edited. Only an edited count becomes a movement, so no concurrent sale is undone. */
export type StockCountText = string | null;

export interface VariantValues extends Variant {
  stock: StockCountText;
}

type SharedFields = Pick<
  ProductDraft,
  'name' | 'unitType' | 'unitLabel' | 'tracksStock' | 'isSoldOut' | 'modifierGroupIds'
>;

export interface Appearance extends Pick<ProductDraft, 'photoId' | 'icon' | 'tint'> {
  /** Replaces `photoId`. It is stored with the product, so that a discarded form uploads nothing. */
  pickedPhoto?: Photo;
}

/** What the fields hold. Amounts and quantities are typed text. */
export interface ProductFormValues extends SharedFields {
  appearance: Appearance;
  categoryId: string;
  price: string;
  cost: string;
  stock: StockCountText;
  lowStock: string;
  variants: VariantValues[];
}

/** What validation outputs. Amounts are minor units, and quantities are thousandths. */
export interface ParsedProductForm extends SharedFields {
  appearance: Appearance;
  categoryId: string;
  price: number;
  cost?: number;
  stock?: number;
  lowStock?: number;
  variants: (Variant & {stock?: number})[];
}

export const BLANK_PRODUCT_VALUES: ProductFormValues = {
  name: '',
  appearance: {},
  categoryId: '',
  unitType: 'piece',
  unitLabel: 'pcs',
  price: '',
  cost: '',
  tracksStock: false,
  stock: null,
  lowStock: '',
  variants: [],
  modifierGroupIds: [],
  isSoldOut: false,
};

export function toFormValues(product: ProductDraft, format: MoneyFormat): ProductFormValues {
  const {
    name,
    photoId,
    icon,
    tint,
    unitType,
    unitLabel,
    tracksStock,
    modifierGroupIds,
    isSoldOut,
    cost,
    lowStockThousandths,
  } = product;
  return {
    name,
    appearance: {photoId, icon, tint},
    categoryId: product.categoryId ?? '',
    unitType,
    unitLabel,
    price: formatAmountInput(product.price, format),
    cost: cost === undefined ? '' : formatAmountInput(cost, format),
    tracksStock,
    stock: null,
    lowStock:
      lowStockThousandths > 0 ? formatQuantityInput(lowStockThousandths, format.locale) : '',
    variants: product.variants.map(variant => ({...variant, stock: null})),
    modifierGroupIds,
    isSoldOut,
  };
}

export function toProductInput(id: string, form: ParsedProductForm): ProductInput {
  const {appearance, categoryId, stock, lowStock = 0, variants, ...fields} = form;
  const stockOwners = [{id, tracksStock: form.tracksStock, stock}, ...variants];
  const stockCounts = stockOwners.flatMap(owner =>
    owner.tracksStock && owner.stock !== undefined ? [[owner.id, owner.stock]] : [],
  );
  return {
    product: {
      ...fields,
      id,
      photoId: appearance.photoId,
      icon: appearance.icon,
      tint: appearance.tint,
      categoryId: categoryId || undefined,
      lowStockThousandths: lowStock,
      variants: variants.map(({stock: _stock, ...variant}) => variant),
    },
    stockCounts: Object.fromEntries(stockCounts),
  };
}
