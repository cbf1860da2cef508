import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {Photo, PhotoFiles} from '../types';

// iOS chooses the image decoder of a local file by its extension.
const EXTENSIONS: Record<Photo['contentType'], string> = {'image/jpeg': 'jpg', 'image/png': 'png'};
const CONTENT_TYPES = ['image/jpeg', 'image/png'] as const;

export function openPhotoFiles(accountId: string): PhotoFiles {
  const directory = `${DocumentDirectoryPath}/photos-${accountId}`;
  const getPath = (photoId: string, contentType: Photo['contentType']) =>
    `${directory}/${photoId}.${EXTENSIONS[contentType]}`;

  async function findFile(photoId: string) {
    for (const contentType of CONTENT_TYPES) {
      const path = getPath(photoId, contentType);
      if (await exists(path)) {
        return {path, contentType};
      }
    }
    return undefined;
  }

  return {
    async write(photoId, photo) {
      // The content of an id never changes, and on iOS `moveFile` rejects an existing target.
      if (await findFile(photoId)) {
        return;
      }
      const path = getPath(photoId, photo.contentType);
      await mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
      // Renaming ensures that an interrupted write leaves no truncated photo under its id.
      await writeFile(`${path}.partial`, photo.base64, 'base64');
      await moveFile(`${path}.partial`, path);
    },
    async read(photoId) {
      const file = await findFile(photoId);
      return file && {contentType: file.contentType, base64: await readFile(file.path, 'base64')};
    },
    async findUri(photoId) {
      const file = await findFile(photoId);
      return file && `file://${file.path}`;
    },
    async clear() {
      if (await exists(directory)) {
        await unlink(directory);
      }
    },
  };
}
