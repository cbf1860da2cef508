import {useTranslation} from 'react-i18next';

import type {CustomerDebt} from '../../features/receivables/selectors';
import {selectStore} from '../../features/settings/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useMoney} from '../../hooks/useMoney';
import {useDateFormat} from '../../i18n/useDateFormat';
import {getBalance} from '../../models/receivable';
import type {Receivable} from '../../models/types';
import {useReceivableText} from './useReceivableText';

/** Returns a function that writes a customer's open debts as plain text, for a chat message. */
export function useStatement(today: string): (debt: CustomerDebt) => string {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {formatDate} = useDateFormat();
  const {formatOrderTitle} = useReceivableText(today);
  const storeName = useAppSelector(state => selectStore(state).name);

  function listDebtLines(receivable: Receivable): string[] {
    const {businessDate, amount, repayments, dueDate} = receivable;
    return [
      `${formatOrderTitle(receivable)}, ${formatDate(businessDate)}: ${formatMoney(amount)}`,
      ...repayments.map(repayment =>
        t('receivables.statement.repayment', {
          date: formatDate(repayment.businessDate),
          amount: formatMoney(repayment.amount),
        }),
      ),
      ...(repayments.length > 0
        ? [t('receivables.statement.balance', {amount: formatMoney(getBalance(receivable))})]
        : []),
      ...(dueDate ? [t('receivables.due.date', {date: formatDate(dueDate)})] : []),
    ];
  }

  return ({customerName, receivables, balance}) =>
    [
      [storeName, t('receivables.statement.title', {name: customerName, date: formatDate(today)})],
      ...receivables.map(listDebtLines),
      [t('receivables.statement.total', {amount: formatMoney(balance)})],
    ]
      .map(lines => lines.join('\n'))
      .join('\n\n');
}
