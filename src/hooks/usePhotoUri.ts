import {useEffect} from 'react';

import {useServices} from '../context/ServicesContext';
import {loadPhotoUri} from '../features/photos/thunks';
import type {Unsubscribe} from '../services/types';
import {useAppDispatch, useAppSelector} from './redux';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Returns a URI for the photo once the phone holds it. A failed download is tried again after each
 * sync, and with a backoff, since the other phone's upload ends without a new revision.
 */
export function usePhotoUri(photoId: string | undefined): string | undefined {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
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
    const loadPhoto = (retryDelayMs: number) =>
      dispatch(loadPhotoUri(missingPhotoId, controller.signal)).catch(() => {
        if (!controller.signal.aborted) {
          const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
          cancelRetry = clock.schedule(() => loadPhoto(nextDelayMs), retryDelayMs);
        }
      });
    void loadPhoto(FIRST_RETRY_DELAY_MS);
    return () => {
      controller.abort();
      cancelRetry?.();
    };
  }, [dispatch, clock, missingPhotoId, lastSyncedAt]);

  return uri;
}
