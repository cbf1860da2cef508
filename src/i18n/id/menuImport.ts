import type {menuImport as english} from '../en/menuImport';

export const menuImport: typeof english = {};
