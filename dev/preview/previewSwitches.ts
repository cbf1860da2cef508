import {createObservable} from '../../src/utils/observable';

const STORAGE_KEY = 'previewSwitches';

const DEFAULT_SWITCHES = {
  isOffline: false,
  delayMs: 0,
  isRefusing: false,
  isStorageBroken: false,
  areReadsStalled: false,
  isPhotoAccessDenied: false,
  isTextLarge: false,
};

export type SwitchState = typeof DEFAULT_SWITCHES;

/** The switches survive a reload, so that the app can be restarted while offline. */
export function createPreviewSwitches() {
  const switches = createObservable<SwitchState>({
    ...DEFAULT_SWITCHES,
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  });
  switches.subscribe(() =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(switches.getState())),
  );
  return switches;
}

export type PreviewSwitches = ReturnType<typeof createPreviewSwitches>;
