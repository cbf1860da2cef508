import {useState} from 'react';

import {useTextRules} from '../../../components';
import {MAX_TRANSACTIONS_PER_SALE} from '../../../models/limits';
import {evaluateTender} from '../../../models/tender';
import type {PaymentMethod, Transaction} from '../../../models/types';
import {sumBy} from '../../../utils/collections';
import {useAmountEntry} from '../useAmountEntry';

export type PaymentDraft = ReturnType<typeof usePaymentDraft>;

/** Holds what the cashier has entered to pay `total`: the parts of a split, and the current tender. */
export function usePaymentDraft(total: number) {
  const [method, setMethod] = useState<PaymentMethod | undefined>('cash');
  const [isSplit, setIsSplit] = useState(false);
  const [parts, setParts] = useState<Transaction[]>([]);
  const [customerName, setCustomerName] = useState('');
  const [dueDate, setDueDate] = useState<string>();
  const amountEntry = useAmountEntry(total);
  const parsedName = useTextRules().name().safeParse(customerName);

  const calculateDueAmount = (paidParts: Transaction[]) =>
    total - sumBy(paidParts, part => part.amount);
  const dueAmount = calculateDueAmount(parts);
  // A debt always takes the whole rest, so it is the last part of a split.
  const usesKeypad = method === 'cash' || (isSplit && method !== 'receivable');
  const amount = usesKeypad ? amountEntry.value : dueAmount;
  const debtFields = method === 'receivable' && {customerName: parsedName.data, dueDate};
  const allowsPartial = isSplit && parts.length < MAX_TRANSACTIONS_PER_SALE - 1;

  function replaceParts(newParts: Transaction[]) {
    setParts(newParts);
    amountEntry.setValue(calculateDueAmount(newParts));
  }

  return {
    method,
    setMethod,
    isSplit,
    setIsSplit,
    customerName,
    setCustomerName,
    dueDate,
    setDueDate,
    parts,
    dueAmount,
    amount,
    amountEntry,
    allowsPartial,
    customerNameError: customerName.trim() ? parsedName.error?.issues[0]?.message : undefined,
    result: method && evaluateTender({method, amount, ...debtFields}, dueAmount, allowsPartial),
    addPart(part: Transaction) {
      replaceParts([...parts, part]);
      // With a method still selected, a double tap would also confirm the rest in that method.
      setMethod(undefined);
    },
    removePart(removedPart: Transaction) {
      replaceParts(parts.filter(part => part !== removedPart));
      setMethod(removedPart.method);
    },
  };
}
