import {ActionError, assertInRange} from '../../models/actionError';
import {MAX_PHOTO_BYTE_COUNT} from '../../models/limits';
import {countPhotoBytes} from '../../models/photo';
import type {Photo} from '../../services/types';
import {createTaskQueue} from '../../storage/taskQueue';
import {createUserAction} from '../records/userAction';
import type {AppThunk} from '../types';
import {photoAdded} from './photosSlice';
import {photoLocated} from './photoUrisSlice';

const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Downloads run one at a time, so that a screen of photos leaves a weak signal to the sync. */
const enqueueDownload = createTaskQueue();

/** Keeps `photo` on the phone, queues its upload, and returns its id. */
export function savePhoto(photo: Photo): AppThunk<string> {
  return (dispatch, _, {photoFiles}) =>
    dispatch(
      createUserAction('canEditProducts', async ({createId}) => {
        assertInRange('photoTooLarge', countPhotoBytes(photo), 1, MAX_PHOTO_BYTE_COUNT);
        const photoId = createId();
        await photoFiles.write(photoId, photo).catch(cause => {
          throw new ActionError('storageFailed', `writing photo ${photoId} failed`, {cause});
        });
        dispatch(photoAdded(photoId));
        return photoId;
      }),
    );
}

/**
 * Returns a URI for the photo, which is downloaded and kept if the phone lacks it. Aborting
 * `signal` skips a download that has not begun.
 */
export function loadPhotoUri(photoId: string, signal?: AbortSignal): AppThunk<string | undefined> {
  return async (dispatch, _, {photoFiles, http}) => {
    async function downloadPhoto(): Promise<string | undefined> {
      // An earlier task in the queue may have stored the same photo.
      const storedUri = await photoFiles.findUri(photoId);
      if (storedUri || signal?.aborted) {
        return storedUri;
      }
      const {data} = await http.get<Photo>(`/photos/${photoId}`, {timeout: DOWNLOAD_TIMEOUT_MS});
      await photoFiles.write(photoId, data);
      return photoFiles.findUri(photoId);
    }

    const uri = (await photoFiles.findUri(photoId)) ?? (await enqueueDownload(downloadPhoto));
    if (uri) {
      dispatch(photoLocated({photoId, uri}));
    }
    return uri;
  };
}
