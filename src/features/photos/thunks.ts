import {ActionError, assertInRange} from '../../models/actionError';
import {MAX_PHOTO_BYTE_COUNT} from '../../models/limits';
import type {Photo} from '../../services/types';
import {createUserAction} from '../records/userAction';
import type {AppThunk} from '../types';
import {photoAdded} from './photosSlice';

/** Keeps `photo` on the phone, queues its upload, and returns its id. */
export function savePhoto(photo: Photo): AppThunk<string> {
  return (dispatch, _, {photoFiles}) =>
    dispatch(
      createUserAction('canEditProducts', async ({createId}) => {
        const byteCount = Math.floor((photo.base64.length * 3) / 4);
        assertInRange('photoTooLarge', byteCount, 1, MAX_PHOTO_BYTE_COUNT);
        const photoId = createId();
        await photoFiles.write(photoId, photo).catch(cause => {
          throw new ActionError('storageFailed', `writing photo ${photoId} failed`, {cause});
        });
        dispatch(photoAdded(photoId));
        return photoId;
      }),
    );
}

/** Returns a URI for the photo, which is downloaded and kept if the phone lacks it. */
export function loadPhotoUri(photoId: string): AppThunk<string | undefined> {
  return async (_, __, {photoFiles, http}) => {
    const uri = await photoFiles.findUri(photoId);
    if (uri) {
      return uri;
    }
    const {data: photo} = await http.get<Photo>(`/photos/${photoId}`);
    await photoFiles.write(photoId, photo);
    return photoFiles.findUri(photoId);
  };
}
