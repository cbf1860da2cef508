import {PrinterSettingsScreen} from '../../screens/printing/PrinterSettingsScreen';
import {PrintFailureNotice} from '../../screens/printing/PrintFailureNotice';
import type {AreaRegistration} from '../types';

export type PrintingParams = {
  PrinterSettings: undefined;
};

export const printingArea: AreaRegistration = {
  screens: [{name: 'PrinterSettings', component: PrinterSettingsScreen}],
  Overlay: PrintFailureNotice,
};
