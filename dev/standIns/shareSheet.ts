import type {SharedFile, ShareSheet} from '../../src/services/types';
import {createObservable} from '../../src/utils/observable';

/** A share sheet that records what it was given, oldest first. */
export function createRecordingShareSheet() {
  const observable = createObservable({
    texts: [] as string[],
    files: [] as SharedFile[],
    visibleItem: undefined as string | SharedFile | undefined,
  });
  const shareSheet: ShareSheet = {
    shareText: async text =>
      observable.setState({texts: [...observable.getState().texts, text], visibleItem: text}),
    shareFile: async file =>
      observable.setState({files: [...observable.getState().files, file], visibleItem: file}),
  };
  return {...shareSheet, ...observable};
}

export type RecordingShareSheet = ReturnType<typeof createRecordingShareSheet>;
