import axios from 'axios';

import {systemClock} from '../../src/services/systemClock';
import {systemRandom} from '../../src/services/systemRandom';
import type {AppLifecycle, Services} from '../../src/services/types';
import {openWebSocket} from '../../src/services/webSocket';
import {createSwitchedAdapter, openSilentSocket} from '../fakeServer/switches';
import {createStandInPrinter} from '../printer/createStandInPrinter';
import {createStandInBackButton} from '../standIns/backButton';
import {openIndexedDatabase} from '../standIns/browser/indexedDatabase';
import {createDatabasePhotoFiles} from '../standIns/browser/photoFiles';
import {browserDocumentPicker, createBrowserPhotoPicker} from '../standIns/browser/pickers';
import {createMemoryClipboard} from '../standIns/clipboard';
import {DatePickerSheet} from '../standIns/DatePickerSheet';
import {NetworkSwitch} from '../standIns/networkSwitch';
import {createTextPdfRenderer} from '../standIns/pdfRenderer';
import {createRecordingShareSheet} from '../standIns/shareSheet';
import type {PreviewSwitches} from './previewSwitches';

const STALL_POLL_INTERVAL_MS = 100;

const browserLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const handleChange = () => document.hidden || listener();
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};

/** `query` may have `server=fake`, a `device` name with storage of its own, and a `currency`. */
export function createPreviewServices(query: URLSearchParams, switches: PreviewSwitches) {
  const isFakeServer = query.get('server') === 'fake';
  const serverUrl = `${location.origin}/${isFakeServer ? 'fake' : 'api'}`;
  const deviceName = query.get('device') ?? 'Preview phone';

  const network = new NetworkSwitch({
    serverUrl,
    httpAdapter: createSwitchedAdapter(axios.getAdapter('xhr'), switches.getState),
    openSocket: isFakeServer ? openSilentSocket : openWebSocket,
  });
  const applyOfflineSwitch = () => {
    if (network.isConnected === switches.getState().isOffline) {
      network.setConnected(!network.isConnected);
    }
  };
  applyOfflineSwitch();
  switches.subscribe(applyOfflineSwitch);

  const failWhileBroken = <Result>(operate: () => Promise<Result>) =>
    switches.getState().isStorageBroken
      ? Promise.reject(new Error('the storage switch is on'))
      : operate();
  async function waitWhileReadsStall() {
    while (switches.getState().areReadsStalled) {
      await new Promise(resolve => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
    }
  }
  const openDatabase: Services['openDatabase'] = name => {
    const database = openIndexedDatabase(`${serverUrl}/${deviceName}/${name}`);
    return {
      ...database,
      getMany: keys =>
        waitWhileReadsStall().then(() => failWhileBroken(() => database.getMany(keys))),
      setMany: entries => failWhileBroken(() => database.setMany(entries)),
    };
  };

  return {
    serverUrl,
    httpAdapter: network.httpAdapter,
    openSocket: network.openSocket,
    network,
    openDatabase,
    openPhotoFiles: accountId => createDatabasePhotoFiles(openDatabase(`photos/${accountId}`)),
    clock: systemClock,
    random: systemRandom,
    lifecycle: browserLifecycle,
    device: {
      getLocale: () => navigator.language,
      getCurrency: () =>
        query.get('currency') ?? (/^id\b|-ID$/.test(navigator.language) ? 'IDR' : 'USD'),
      getName: () => deviceName,
    },
    photoPicker: createBrowserPhotoPicker(() => switches.getState().isPhotoAccessDenied),
    documentPicker: browserDocumentPicker,
    shareSheet: createRecordingShareSheet(),
    backButton: createStandInBackButton(),
    clipboard: createMemoryClipboard(),
    pdfRenderer: createTextPdfRenderer(),
    printer: createStandInPrinter(systemClock),
    DatePicker: DatePickerSheet,
  } satisfies Services;
}
