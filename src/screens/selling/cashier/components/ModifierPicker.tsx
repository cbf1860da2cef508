import {useTranslation} from 'react-i18next';

import {AppText, Chip, Column, Row} from '../../../../components';
import {useMoney} from '../../../../hooks/useMoney';
import {toggleOption} from '../../../../models/productOptions';
import type {ModifierGroup} from '../../../../models/types';

interface ModifierPickerProps {
  group: ModifierGroup;
  /** The selected options of all of the product's groups. */
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function ModifierPicker({group, selectedIds, onChange}: ModifierPickerProps) {
  const {t} = useTranslation();
  const {formatAmount} = useMoney();
  const {name, allowsMultiple, options} = group;
  return (
    <Column gap={8}>
      <AppText variant="label">
        {allowsMultiple ? name : t('selling.cashier.chooseOne', {name})}
      </AppText>
      <Row isWrapping gap={8}>
        {options.map(option => (
          <Chip
            key={option.id}
            variant="option"
            role={allowsMultiple ? 'checkbox' : 'radio'}
            icon={selectedIds.includes(option.id) ? 'check' : undefined}
            label={option.price > 0 ? `${option.name} +${formatAmount(option.price)}` : option.name}
            isSelected={selectedIds.includes(option.id)}
            onPress={() => onChange(toggleOption(selectedIds, group, option.id))}
          />
        ))}
      </Row>
    </Column>
  );
}
