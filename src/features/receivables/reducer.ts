import type {Receivable} from '../../models/types';
import {createRecordReducer} from '../records/createRecordReducer';

/** Holds the open receivables. Closed ones are stored by date. */
export const receivablesReducer = createRecordReducer<Receivable>(
  changes => changes.receivables,
  receivable => receivable.status === 'open',
);
