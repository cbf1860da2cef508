import {useEffect} from 'react';

import {useServices} from '../context/ServicesContext';
import {loadPhotoUri} from '../features/photos/thunks';
import type {Unsubscribe} from '../services/types';
import {getRetryDelayMs} from '../sync/backoff';
import {useAppDispatch, useAppSelector} from './redux';

/**
 * Returns a URI for the photo once the phone holds it. A failed download is tried again after each
 * sync, and with a backoff, since the other phone's upload ends without a new revision.
 */
export function usePhotoUri(photoId: string | undefined): string | undefined {
  const dispatch = useAppDispatch();
  const {clock, random} = useServices();
  const uri = useAppSelector(state => (photoId ? state.photoUris[photoId] : undefined));
  const missingPhotoId = uri ? undefined : photoId;
  // A sync renders only the components whose photo is missing.
  const lastSyncedAt = useAppSelector(state => missingPhotoId && state.pull.lastSyncedAt);

  useEffect(() => {
    if (!missingPhotoId) {
      return undefined;
    }
    const controller = new AbortController();
    let cancelRetry: Unsubscribe | undefined;
    const loadPhoto = (attemptCount: number) =>
      dispatch(loadPhotoUri(missingPhotoId, controller.signal)).catch(() => {
        if (!controller.signal.aborted) {
          const delayMs = getRetryDelayMs(attemptCount, random);
          cancelRetry = clock.schedule(() => loadPhoto(attemptCount + 1), delayMs);
        }
      });
    void loadPhoto(1);
    return () => {
      controller.abort();
      cancelRetry?.();
    };
  }, [dispatch, clock, random, missingPhotoId, lastSyncedAt]);

  return uri;
}
