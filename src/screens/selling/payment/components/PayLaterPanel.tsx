import {useTranslation} from 'react-i18next';

import {Banner, Chip, ChipRow, Column, DateField, TextField} from '../../../../components';
import {selectCustomerDebts} from '../../../../features/receivables/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useMoney} from '../../../../hooks/useMoney';
import {useToday} from '../../../../hooks/useToday';
import {shiftDate} from '../../../../models/businessDate';
import {toNameKey, toSearchKey} from '../../../../models/text';
import type {PaymentDraft} from '../usePaymentDraft';

const MAX_SUGGESTION_COUNT = 8;
const DUE_DATE_SHORTCUTS = [
  {labelKey: 'tomorrow', dayCount: 1},
  {labelKey: 'nextWeek', dayCount: 7},
  {labelKey: 'nextMonth', dayCount: 30},
] as const;

export function PayLaterPanel({draft}: {draft: PaymentDraft}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const today = useToday();
  const debts = useAppSelector(selectCustomerDebts);
  const {customerName, setCustomerName, dueDate, setDueDate} = draft;
  const nameKey = toNameKey(customerName);
  const searchKey = toSearchKey(customerName);
  const existingDebt = debts.find(debt => debt.customerKey === nameKey);
  const suggestions = debts
    .filter(debt => debt !== existingDebt && toSearchKey(debt.customerName).includes(searchKey))
    .slice(-MAX_SUGGESTION_COUNT)
    .reverse();

  return (
    <Column gap={12}>
      <TextField
        icon="account-outline"
        label={t('selling.payment.customerName')}
        placeholder={t('selling.payment.customerPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={customerName}
        onChangeText={setCustomerName}
        error={draft.customerNameError}
        hint={nameKey ? undefined : t('selling.payment.customerRequired')}
      />
      {suggestions.length > 0 && (
        <ChipRow isInset>
          {suggestions.map(debt => (
            <Chip
              key={debt.customerKey}
              icon="history"
              label={debt.customerName}
              onPress={() => setCustomerName(debt.customerName)}
            />
          ))}
        </ChipRow>
      )}
      {existingDebt && (
        <Banner
          icon="notebook-outline"
          message={t('selling.payment.alreadyOwes', {
            name: existingDebt.customerName,
            amount: formatMoney(existingDebt.balance),
          })}
        />
      )}
      <DateField
        label={t('selling.payment.dueDate')}
        placeholder={t('selling.payment.noDueDate')}
        value={dueDate}
        defaultDate={today}
        minimumDate={today}
        onChange={setDueDate}
        onClear={() => setDueDate(undefined)}
      />
      <ChipRow isInset>
        {DUE_DATE_SHORTCUTS.map(({labelKey, dayCount}) => {
          const date = shiftDate(today, dayCount);
          return (
            <Chip
              key={labelKey}
              variant="option"
              label={t(`selling.payment.${labelKey}`)}
              isSelected={date === dueDate}
              onPress={() => setDueDate(date)}
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}
