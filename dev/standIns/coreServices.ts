import {v4 as createUuid} from 'uuid';
import type {CoreServices} from '../../src/services/types';
import {ManualClock} from './manualClock';
import {MemoryDisk} from './memoryDatabase';
import {createMemoryPhotoFiles} from './memoryPhotoFiles';
import {NetworkSwitch, UNREACHABLE_TRANSPORT} from './networkSwitch';

/** The core services of one phone, with the controls that a test needs. */
export interface StandInServices extends CoreServices {
  disk: MemoryDisk;
  clock: ManualClock;
  network: NetworkSwitch;
  enterForeground(): void;
}

export function createStandInServices({
  transport = UNREACHABLE_TRANSPORT,
  timeMs = Date.now(),
  locale = 'id-ID',
  currency = 'IDR',
} = {}): StandInServices {
  const disk = new MemoryDisk();
  const network = new NetworkSwitch(transport);
  const foregroundListeners = new Set<() => void>();
  return {
    disk,
    network,
    serverUrl: transport.serverUrl,
    httpAdapter: network.httpAdapter,
    openSocket: network.openSocket,
    openDatabase: disk.openDatabase,
    openPhotoFiles: createMemoryPhotoFiles(),
    clock: new ManualClock(timeMs),
    random: {createUuid: () => createUuid(), getFraction: Math.random},
    device: {getLocale: () => locale, getCurrency: () => currency, getName: () => 'Test phone'},
    lifecycle: {
      subscribeToForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    enterForeground: () => foregroundListeners.forEach(listener => listener()),
  };
}
