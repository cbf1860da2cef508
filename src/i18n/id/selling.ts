import type {selling as english} from '../en/selling';

export const selling: typeof english = {};
