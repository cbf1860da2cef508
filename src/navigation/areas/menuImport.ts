import type {AreaRegistration} from '../types';

export type MenuImportParams = {
  MenuImport: undefined;
};

export const menuImportArea: AreaRegistration = {};
