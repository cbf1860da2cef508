import {Linking} from 'react-native';
import type {PrinterPort} from '../types';

const rejectUnsupported = () => Promise.reject(new Error('iOS has no Bluetooth Classic printers'));

/** The iOS port. Receipt printers are not MFi accessories, so iOS hides them from apps. */
export const printer: PrinterPort = {
  requestAccess: async () => 'unsupported',
  openSettings: () => Linking.openSettings(),
  listPaired: async () => [],
  connect: rejectUnsupported,
  write: rejectUnsupported,
  disconnect: rejectUnsupported,
};
