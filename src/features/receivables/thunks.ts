import {addRepayment, allocateRepayment} from '../../models/receivable';
import type {PaymentMethod, Repayment} from '../../models/types';
import {isDefined} from '../../utils/collections';
import {createUserAction} from '../records/userAction';
import type {AppThunk} from '../types';

export interface RepaymentInput {
  /** The debts to settle, oldest first whatever their order here. */
  receivableIds: string[];
  amount: number;
  method: Exclude<PaymentMethod, 'receivable'>;
}

export function recordRepayment({receivableIds, amount, method}: RepaymentInput): AppThunk {
  return createUserAction('canSell', ({state, stamp, createId, submit}) => {
    const openReceivables = receivableIds.map(id => state.receivables.byId[id]).filter(isDefined);
    const repaid = allocateRepayment(openReceivables, amount).map(allocation => {
      const repayment: Repayment = {
        ...stamp,
        id: createId(),
        receivableId: allocation.receivable.id,
        amount: allocation.amount,
        method,
      };
      return {repayment, receivable: addRepayment(allocation.receivable, repayment)};
    });
    const repayments = repaid.map(({repayment}) => repayment);
    const cashRepayments = method === 'cash' ? repayments : [];
    return submit(
      repayments.map(repayment => ({recordRepayment: repayment})),
      {
        receivables: repaid.map(({receivable}) => receivable),
        cashEntries: cashRepayments.map(repayment => ({
          ...stamp,
          id: repayment.id,
          kind: 'repayment',
          amount: repayment.amount,
        })),
      },
    );
  });
}
