import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormAmountField, Row} from '../../../components';
import {useMoneyFormat} from '../../../hooks/redux';
import {parseAmount} from '../../../models/money';
import {isMeasured} from '../../../models/quantity';
import type {ProductForm} from '../useProductForm';
import {ProfitLine} from './ProfitLine';

export function PriceFields({form: {control}}: {form: ProductForm}) {
  const {t} = useTranslation();
  const moneyFormat = useMoneyFormat();
  const [price, cost, unitLabel] = useWatch({control, name: ['price', 'cost', 'unitLabel']});
  const createLabel = (label: string) =>
    isMeasured(unitLabel) ? `${label} ${t('products.profit.perUnit', {unit: unitLabel})}` : label;

  return (
    <>
      <Row align="flex-start">
        <FormAmountField
          control={control}
          name="price"
          flex={1}
          label={createLabel(t('products.form.price'))}
        />
        <FormAmountField
          control={control}
          name="cost"
          flex={1}
          label={createLabel(t('products.form.cost'))}
          placeholder={t('products.form.optional')}
        />
      </Row>
      <ProfitLine
        price={parseAmount(price, moneyFormat).value}
        cost={parseAmount(cost, moneyFormat).value}
        unitLabel={unitLabel}
      />
    </>
  );
}
