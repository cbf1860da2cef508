import {photoUploadEnded} from '../features/photos/photosSlice';
import {isRefusal} from './push';
import type {SyncContext} from './types';

const UPLOAD_TIMEOUT_MS = 60_000;

async function uploadPhoto({http, photoFiles}: SyncContext, photoId: string): Promise<void> {
  const photo = await photoFiles.read(photoId);
  try {
    if (photo) {
      await http.put(`/photos/${photoId}`, photo, {timeout: UPLOAD_TIMEOUT_MS});
    }
  } catch (error) {
    // A photo that the server refuses would be refused forever. It stays on this phone only.
    if (!isRefusal(error)) {
      throw error;
    }
  }
}

/** Returns a function that uploads the waiting photos beside the sync loop, so no sale waits. */
export function createPhotoUploader(context: SyncContext): () => Promise<void> {
  let isUploading = false;
  const getNextPhotoId = () => context.getState().photos.uploadIds[0];

  return async function uploadPhotos() {
    if (isUploading) {
      return;
    }
    isUploading = true;
    try {
      for (let photoId = getNextPhotoId(); photoId; photoId = getNextPhotoId()) {
        const action = photoUploadEnded(photoId);
        await uploadPhoto(context, photoId);
        await context.commit(() => context.dispatch(action));
      }
    } finally {
      isUploading = false;
    }
  };
}
