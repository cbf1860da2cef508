import type {RootState} from '../types';

export function selectWaitingRowCount({outbox}: RootState): number {
  return outbox.nextSequence - outbox.headSequence;
}

export const selectRejections = (state: RootState) => state.outbox.rejections;
