import {useEffect, useState} from 'react';

import {loadPhotoUri} from '../features/photos/thunks';
import {selectIsOffline} from '../features/sync/selectors';
import {useAppDispatch, useAppSelector} from './redux';

const RETRY_DELAY_MS = 30_000;

/** Returns a URI for the photo once the phone holds it. A failed download is tried again. */
export function usePhotoUri(photoId: string | undefined): string | undefined {
  const dispatch = useAppDispatch();
  const [photo, setPhoto] = useState<{id: string; uri?: string}>();
  const isMissing = photoId !== undefined && photo?.id !== photoId;
  // Reconnecting restarts the effect, and renders only the components whose photo is missing.
  const isWaitingForNetwork = useAppSelector(state => isMissing && selectIsOffline(state));

  useEffect(() => {
    if (!isMissing) {
      return undefined;
    }
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const loadPhoto = () =>
      dispatch(loadPhotoUri(photoId)).then(
        uri => isCurrent && setPhoto({id: photoId, uri}),
        () => {
          // Another phone's photo can arrive at the server after its product.
          retryTimer = isCurrent ? setTimeout(loadPhoto, RETRY_DELAY_MS) : undefined;
        },
      );
    void loadPhoto();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [dispatch, photoId, isMissing, isWaitingForNetwork]);

  return photo?.id === photoId ? photo?.uri : undefined;
}
