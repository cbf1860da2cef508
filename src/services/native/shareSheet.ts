import {CachesDirectoryPath, mkdir, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {ShareSheet} from '../types';
import {waitForDismissal} from './waitForDismissal';

// On Android, react-native-share can only hand over files from the cache.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;
const URL_UNSAFE_CHARACTERS = /[^\w.-]+/g;

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
    await waitForDismissal();
  },
  async shareFile({fileName, contentType, base64}) {
    // The file stays for the system to evict, since the receiving app may read it much later.
    const path = `${SHARED_DIRECTORY}/${fileName.replace(URL_UNSAFE_CHARACTERS, '-')}`;
    await mkdir(SHARED_DIRECTORY);
    await writeFile(path, base64, 'base64');
    await Share.open({url: `file://${path}`, type: contentType, failOnCancel: false});
    await waitForDismissal();
  },
};
