import type {TextClipboard} from '../../src/services/types';

export function createMemoryClipboard(): TextClipboard {
  let clipboardText = '';
  return {
    setText(text) {
      clipboardText = text;
    },
    getText: async () => clipboardText,
  };
}
