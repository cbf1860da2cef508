import {useTranslation} from 'react-i18next';

import {Banner, Chip, ChipRow} from '../../../../components';
import {useMoney} from '../../../../hooks/useMoney';
import type {PaymentDraft} from '../usePaymentDraft';

/** The parts that are already taken. A tap removes one. */
export function SplitParts({draft: {parts, removePart}}: {draft: PaymentDraft}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  if (parts.length === 0) {
    return <Banner tone="primary" icon="call-split" message={t('selling.payment.splitHint')} />;
  }
  return (
    <ChipRow isInset>
      {parts.map((part, index) => (
        <Chip
          key={index}
          role="checkbox"
          variant="option"
          isSelected
          trailingIcon="close"
          label={`${t(`common.methods.${part.method}`)} ${formatMoney(part.amount)}`}
          onPress={() => removePart(part)}
        />
      ))}
    </ChipRow>
  );
}
