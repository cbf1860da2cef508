import {addRepayment, allocateRepayment} from '../../models/receivable';
import type {PaymentMethod, Repayment} from '../../models/types';
import {isDefined} from '../../utils/collections';
import {createUserAction, type UserActionContext} from '../records/userAction';
import {selectHasPermission} from '../staff/selectors';
import type {AppThunk} from '../types';

export interface RepaymentInput {
  /** The debts to settle, oldest first whatever their order here. */
  receivableIds: string[];
  amount: number;
  method: Exclude<PaymentMethod, 'receivable'>;
}

function submitRepayments(
  {state, stamp, createId, submit}: UserActionContext,
  {receivableIds, amount, method}: RepaymentInput,
): Promise<void> {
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
}

/** Whoever sells or views reports may record a repayment. */
export function recordRepayment(input: RepaymentInput): AppThunk {
  return (dispatch, getState) => {
    const permission = selectHasPermission(getState(), 'canViewReports')
      ? 'canViewReports'
      : 'canSell';
    return dispatch(createUserAction(permission, context => submitRepayments(context, input)));
  };
}
