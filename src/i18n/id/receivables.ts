import type {receivables as english} from '../en/receivables';

export const receivables: typeof english = {};
