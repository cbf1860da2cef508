import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {OptionTile, PAYMENT_METHOD_ICONS, Row} from '../../../../components';
import {useLayout} from '../../../../hooks/useLayout';
import type {PaymentMethod} from '../../../../models/types';

const METHODS: PaymentMethod[] = ['cash', 'ewallet', 'transfer', 'receivable'];

interface MethodPickerProps {
  value: PaymentMethod | undefined;
  onChange(method: PaymentMethod): void;
}

export function MethodPicker({value, onChange}: MethodPickerProps) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  return (
    <Row role="radiogroup" gap={isShort ? 4 : 8}>
      {METHODS.map(method => (
        <OptionTile
          key={method}
          isSingleLine
          icon={PAYMENT_METHOD_ICONS[method].icon}
          label={t(`common.methods.${method}`)}
          isSelected={method === value}
          onPress={() => onChange(method)}
          style={isShort && styles.shortTile}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortTile: {minHeight: 52, gap: 0, paddingVertical: 2},
});
