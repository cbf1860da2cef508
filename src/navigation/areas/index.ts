import {accountArea, type AccountParams} from './account';
import {cashArea, type CashParams} from './cash';
import {menuImportArea, type MenuImportParams} from './menuImport';
import {printingArea, type PrintingParams} from './printing';
import {productsArea, type ProductsParams} from './products';
import {receivablesArea, type ReceivablesParams} from './receivables';
import {recordsArea, type RecordsParams} from './records';
import {reportsArea, type ReportsParams} from './reports';
import {sellingArea, type SellingParams} from './selling';
import {settingsArea, type SettingsParams} from './settings';
import {staffArea, type StaffParams} from './staff';

export type RouteParams = SellingParams &
  ProductsParams &
  ReceivablesParams &
  CashParams &
  ReportsParams &
  StaffParams &
  RecordsParams &
  AccountParams &
  SettingsParams &
  PrintingParams &
  MenuImportParams;

/** Drawer entries appear in this order. */
export const AREAS = [
  sellingArea,
  productsArea,
  receivablesArea,
  cashArea,
  reportsArea,
  staffArea,
  recordsArea,
  accountArea,
  settingsArea,
  printingArea,
  menuImportArea,
];
