import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AmountText,
  AppText,
  Button,
  Card,
  Column,
  Keypad,
  Screen,
  showToast,
  StackHeader,
  TextField,
  useUnsavedChangesGuard,
} from '../../components';
import {useGetCashDayQuery} from '../../features/cash/cashDayQuery';
import {recordCashEntry} from '../../features/cash/thunks';
import {useAppDispatch} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {useKeypadEntry} from '../../hooks/useKeypadEntry';
import {useLayout} from '../../hooks/useLayout';
import {useMoney} from '../../hooks/useMoney';
import {useToday} from '../../hooks/useToday';
import {MAX_AMOUNT, MAX_NOTE_LENGTH} from '../../models/limits';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {DifferenceBadge} from './components/DifferenceBadge';

export function CashEntryScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {goBack} = useAppNavigation();
  const {kind} = useRouteParams<'CashEntry'>();
  const {runAction} = useAction();
  const {isShort} = useLayout();
  const {moneyFormat, formatMoney} = useMoney();
  const {data: day} = useGetCashDayQuery(useToday());
  const [note, setNote] = useState('');
  const [isTypingNote, setIsTypingNote] = useState(false);
  // It stays true after a success, so a tap during the closing transition adds no second entry.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {value: amount, keypadProps} = useKeypadEntry({
    digitCount: moneyFormat.currencyExponent,
    locale: moneyFormat.locale,
    maxValue: MAX_AMOUNT,
  });
  const {guardSheet, allowLeaving} = useUnsavedChangesGuard(amount > 0 || note !== '');
  const isTransfer = kind === 'in' || kind === 'out';
  const expectedAmount = kind === 'count' ? day?.expectedAmount : undefined;

  async function saveEntry() {
    setIsSubmitted(true);
    const isSaved = await runAction(() =>
      dispatch(recordCashEntry({kind, amount, note, expectedAmount})),
    );
    setIsSubmitted(isSaved);
    if (isSaved) {
      showToast('success', t('cash.form.saved'));
      allowLeaving();
      goBack();
    }
  }

  return (
    <Screen
      header={<StackHeader title={t(`cash.kinds.${kind}`)} />}
      footer={
        <>
          {!isTypingNote && <Keypad {...keypadProps} />}
          <Button
            icon="check"
            label={t('common.save')}
            isBusy={isSubmitted}
            isDisabled={isTransfer ? amount === 0 : kind === 'count' && !day}
            onPress={saveEntry}
          />
        </>
      }>
      <Card style={[styles.display, isShort && styles.compactDisplay]}>
        <Column aria-live="polite">
          <AppText variant="label" align="center">
            {t(`cash.form.${kind}`)}
          </AppText>
          <AmountText variant={isShort ? 'amount' : 'display'} align="center">
            {formatMoney(amount)}
          </AmountText>
        </Column>
        {expectedAmount !== undefined && (
          <Column gap={6} align="center">
            <AppText variant="secondary">
              {t('cash.form.expected', {amount: formatMoney(expectedAmount)})}
            </AppText>
            {amount > 0 && <DifferenceBadge count={{amount, expectedAmount}} />}
          </Column>
        )}
      </Card>
      {isTransfer && (
        <TextField
          isLabelHidden
          icon="pencil-outline"
          label={t('cash.form.note')}
          placeholder={t(`cash.form.${kind}Placeholder`)}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
          value={note}
          onChangeText={setNote}
          onFocus={() => setIsTypingNote(true)}
          onBlur={() => setIsTypingNote(false)}
        />
      )}
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  display: {flexGrow: 1, justifyContent: 'center', gap: 8},
  compactDisplay: {gap: 0, paddingVertical: 8},
});
