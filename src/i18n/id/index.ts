import {account} from './account';
import {cash} from './cash';
import {common} from './common';
import {errors} from './errors';
import {menuImport} from './menuImport';
import {printing} from './printing';
import {products} from './products';
import {receivables} from './receivables';
import {records} from './records';
import {reports} from './reports';
import {selling} from './selling';
import {settings} from './settings';
import {signIn} from './signIn';
import {staff} from './staff';
import {storeSetup} from './storeSetup';

export const id = {
  account,
  cash,
  common,
  errors,
  menuImport,
  printing,
  products,
  receivables,
  records,
  reports,
  selling,
  settings,
  signIn,
  staff,
  storeSetup,
};
