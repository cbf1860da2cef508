import type {Photo, PhotoFiles} from '../../src/services/types';

/** Returns an `openPhotoFiles` whose photos last as long as the function does. */
export function createMemoryPhotoFiles(): (accountId: string) => PhotoFiles {
  const photosByAccountId = new Map<string, Map<string, Photo>>();
  return accountId => {
    const photos = photosByAccountId.get(accountId) ?? new Map<string, Photo>();
    photosByAccountId.set(accountId, photos);
    return {
      async write(photoId, photo) {
        photos.set(photoId, photo);
      },
      read: async photoId => photos.get(photoId),
      async findUri(photoId) {
        const photo = photos.get(photoId);
        return photo && `data:${photo.contentType};base64,${photo.base64}`;
      },
      clear: async () => photos.clear(),
    };
  };
}
