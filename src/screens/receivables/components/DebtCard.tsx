import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Button,
  Card,
  Column,
  Divider,
  IconSquare,
  PAYMENT_METHOD_ICONS,
  Row,
} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {useEmployeeName} from '../../../hooks/useEmployeeName';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import {isOverdue} from '../../../models/receivable';
import type {Receivable, Repayment} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../navigation/useCanOpen';
import type {Colors} from '../../../theme';
import {useReceivableText} from '../useReceivableText';
import {BalanceSummary} from './BalanceSummary';
import {ClosedReceivableRow} from './ClosedReceivableRow';

function RepaymentRow({
  repayment: {method, amount, at, utcOffsetMinutes, employeeId},
}: {
  repayment: Repayment;
}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {formatDateTime} = useDateFormat();
  const employeeName = useEmployeeName(employeeId);
  return (
    <Row gap={10}>
      <IconSquare {...PAYMENT_METHOD_ICONS[method]} size={34} />
      <Column flex={1}>
        <AppText variant="secondaryStrong">
          {`${t(`common.methods.${method}`)} · ${employeeName}`}
        </AppText>
        <AppText variant="secondary">{formatDateTime(at, utcOffsetMinutes)}</AppText>
      </Column>
      <AppText variant="bodyStrong" color="success">
        {formatMoney(amount)}
      </AppText>
    </Row>
  );
}

interface DebtCardProps {
  receivable: Receivable;
  today: string;
  /** Offers a payment of this debt alone. */
  onPay?(): void;
}

export function DebtCard({receivable, today, onPay}: DebtCardProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {navigate} = useAppNavigation();
  const canOpenSale = useCanOpen()('SaleDetail');
  const {formatShortDate, formatOrderTitle} = useReceivableText(today);
  const {id, status, businessDate, repayments} = receivable;

  return (
    <Card style={isOverdue(receivable, today) && styles.overdue}>
      {status === 'open' ? (
        <BalanceSummary
          title={`${formatOrderTitle(receivable)} · ${formatShortDate(businessDate)}`}
          receivables={[receivable]}
          today={today}
        />
      ) : (
        <ClosedReceivableRow
          receivable={receivable}
          title={formatOrderTitle(receivable)}
          caption={formatShortDate(businessDate)}
          style={styles.closedRow}
        />
      )}
      {status !== 'open' && repayments.length > 0 && <Divider />}
      {repayments.map(repayment => (
        <RepaymentRow key={repayment.id} repayment={repayment} />
      ))}
      {(canOpenSale || onPay) && (
        <Row gap={8} align="stretch">
          {canOpenSale && (
            <Button
              flex={1}
              variant="neutral"
              size="small"
              label={t('receivables.viewSale')}
              onPress={() => navigate('SaleDetail', {saleId: id})}
            />
          )}
          {onPay && (
            <Button
              flex={1}
              variant="tinted"
              size="small"
              label={t('receivables.payThis')}
              aria-label={`${t('receivables.payThis')}: ${formatOrderTitle(receivable)}`}
              onPress={onPay}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    overdue: {borderColor: colors.danger},
    closedRow: {minHeight: 0, paddingHorizontal: 0, paddingVertical: 0},
  });
