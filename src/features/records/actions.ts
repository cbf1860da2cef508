import {createAction} from '@reduxjs/toolkit';
import type {Changes} from '../../models/types';

/** Whole records, from this phone's action or from the server, that replace the held ones. */
export const changesApplied = createAction<Changes>('records/changesApplied');

/** Ids, of any kind of record, to forget. */
export const recordsRemoved = createAction<string[]>('records/recordsRemoved');
