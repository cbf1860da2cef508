import {ActionError, assertInRange} from '../../models/actionError';
import {MAX_AMOUNT} from '../../models/limits';
import {toOptionalNote} from '../../models/text';
import type {CashEntry} from '../../models/types';
import {createUserAction} from '../records/userAction';
import type {AppThunk} from '../types';

export interface CashEntryInput extends Pick<CashEntry, 'amount' | 'expectedAmount' | 'note'> {
  kind: 'opening' | 'in' | 'out' | 'count';
}

export function recordCashEntry(input: CashEntryInput): AppThunk {
  return createUserAction('canViewReports', ({stamp, createId, submit}) => {
    assertInRange('invalidAmount', input.amount, 0, MAX_AMOUNT);
    if (input.kind === 'count' && input.expectedAmount === undefined) {
      throw new ActionError('invalidAmount', 'expectedAmount is required when kind is count');
    }
    const entry = {...input, ...stamp, id: createId(), note: toOptionalNote(input.note)};
    return submit([{recordCashEntry: entry}], {cashEntries: [entry]});
  });
}
