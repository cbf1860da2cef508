import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import {systemClock} from '../systemClock';
import {systemRandom} from '../systemRandom';
import type {Services} from '../types';
import {openWebSocket} from '../webSocket';
import {appLifecycle} from './appLifecycle';
import {backButton} from './backButton';
import {DatePicker} from './DatePicker';
import {deviceInfo} from './deviceInfo';
import {documentPicker} from './documentPicker';
import {createNetworkMonitor} from './networkMonitor';
import {pdfRenderer} from './pdfRenderer';
import {openPhotoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {printer} from './printer';
import {shareSheet} from './shareSheet';

export function createNativeServices(serverUrl: string): Services {
  return {
    serverUrl,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
    // Unlike the library's default export, a named database has an atomic `setMany` on iOS.
    openDatabase: createAsyncStorage,
    openPhotoFiles,
    clock: systemClock,
    random: systemRandom,
    network: createNetworkMonitor(appLifecycle),
    lifecycle: appLifecycle,
    device: deviceInfo,
    backButton,
    photoPicker,
    documentPicker,
    shareSheet,
    clipboard: {setText: text => Clipboard.setString(text), getText: () => Clipboard.getString()},
    pdfRenderer,
    printer,
    DatePicker,
  };
}
