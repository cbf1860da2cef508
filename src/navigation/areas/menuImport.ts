import {MenuImportScreen} from '../../screens/menuImport/MenuImportScreen';
import type {AreaRegistration} from '../types';

export type MenuImportParams = {
  MenuImport: undefined;
};

export const menuImportArea: AreaRegistration = {
  screens: [{name: 'MenuImport', component: MenuImportScreen, permission: 'canEditProducts'}],
};
