import {AmountText, AppText, GradientCard} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';

interface BalanceCardProps {
  label: string;
  amount: number;
  caption: string;
}

export function BalanceCard({label, amount, caption}: BalanceCardProps) {
  const {formatMoney} = useMoney();
  return (
    <GradientCard testID="balanceCard">
      <AppText variant="label" color="onPrimarySecondary">
        {label}
      </AppText>
      <AmountText color="onPrimary">{formatMoney(amount)}</AmountText>
      <AppText variant="secondary" color="onPrimarySecondary">
        {caption}
      </AppText>
    </GradientCard>
  );
}
