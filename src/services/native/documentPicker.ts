import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../types';

async function pickFile(): Promise<DocumentPickerResponse | undefined> {
  try {
    // A CSV file that arrives by chat or mail often has the wrong type, so a filter would hide it.
    const [file] = await pick({type: types.allFiles});
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  // A fixed name keeps percent-encoding out of the returned URI.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet(maxByteCount) {
    const file = await pickFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    if (file.size !== null && file.size > maxByteCount) {
      return {status: 'tooLarge'};
    }
    const localUri = await copyToCache(file.uri);
    try {
      // A cloud provider may report no size before the copy.
      if ((await stat(localUri)).size > maxByteCount) {
        return {status: 'tooLarge'};
      }
      const base64 = await readFile(localUri, 'base64');
      return {status: 'picked', fileName: file.name ?? 'import', base64};
    } finally {
      await unlink(localUri);
    }
  },
};
