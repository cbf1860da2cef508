import type {KeyValueDatabase, Photo, PhotoFiles} from '../../../src/services/types';

export function createDatabasePhotoFiles(database: KeyValueDatabase): PhotoFiles {
  async function readPhoto(photoId: string): Promise<Photo | undefined> {
    const json = (await database.getMany([photoId]))[photoId];
    return json ? JSON.parse(json) : undefined;
  }

  return {
    write: (photoId, photo) => database.setMany({[photoId]: JSON.stringify(photo)}),
    read: readPhoto,
    async findUri(photoId) {
      const photo = await readPhoto(photoId);
      return photo && `data:${photo.contentType};base64,${photo.base64}`;
    },
    clear: () => database.clear(),
  };
}
