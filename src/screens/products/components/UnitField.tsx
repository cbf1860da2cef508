import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chip, Column, Row, SelectField} from '../../../components';
import {UNIT_LABELS} from '../../../models/quantity';
import type {UnitType} from '../../../models/types';
import type {ProductForm} from '../useProductForm';

const UNIT_TYPES: UnitType[] = ['piece', 'weight', 'length', 'width'];

export function UnitField({form: {control}}: {form: ProductForm}) {
  const {t} = useTranslation();
  const {field: unitType} = useController({control, name: 'unitType'});
  const {field: unitLabel} = useController({
    control,
    name: 'unitLabel',
    rules: {deps: ['stock', 'lowStock', 'variants']},
  });
  const labels = UNIT_LABELS[unitType.value];

  function selectUnitType(type: UnitType) {
    unitType.onChange(type);
    if (!UNIT_LABELS[type].includes(unitLabel.value)) {
      unitLabel.onChange(UNIT_LABELS[type][0]);
    }
  }

  return (
    <Column flex={1} gap={6}>
      <SelectField
        label={t('products.form.unitType')}
        options={UNIT_TYPES.map(type => ({
          value: type,
          label: t(`products.form.unitTypes.${type}`),
        }))}
        value={unitType.value}
        onChange={selectUnitType}
      />
      {labels.length > 1 && (
        <Row gap={8} role="radiogroup">
          {labels.map(label => (
            <Chip
              key={label}
              variant="option"
              label={label}
              isSelected={label === unitLabel.value}
              onPress={() => unitLabel.onChange(label)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
