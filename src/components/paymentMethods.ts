import type {PaymentMethod} from '../models/types';
import type {Tone} from '../theme';
import type {IconName} from './Icon';

/** The labels are `common.methods.*`. */
export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, {icon: IconName; tone: Tone}> = {
  cash: {icon: 'cash', tone: 'success'},
  ewallet: {icon: 'qrcode', tone: 'primary'},
  transfer: {icon: 'bank-outline', tone: 'primary'},
  receivable: {icon: 'notebook-outline', tone: 'warning'},
};
