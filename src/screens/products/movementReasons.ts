import type {IconName} from '../../components';
import type {StockMovement} from '../../models/types';
import type {Tone} from '../../theme';

/** The labels are `products.stock.reasons.*`. */
export const MOVEMENT_REASON_ICONS: Record<StockMovement['reason'], {icon: IconName; tone: Tone}> =
  {
    restock: {icon: 'package-variant-closed-plus', tone: 'success'},
    waste: {icon: 'delete-variant', tone: 'danger'},
    correction: {icon: 'clipboard-edit-outline', tone: 'warning'},
    sale: {icon: 'cart-outline', tone: 'primary'},
    void: {icon: 'undo-variant', tone: 'neutral'},
  };
