import type {ControllerFieldState, ControllerRenderProps} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '../../../components';
import {selectStockLevels} from '../../../features/stock/selectors';
import {useAppSelector, useMoneyFormat, usePermission} from '../../../hooks/redux';
import {formatQuantityInput, isMeasured} from '../../../models/quantity';
import type {UnitLabel} from '../../../models/types';
import type {StockCountText} from '../productFormValues';

interface StockCountFieldProps {
  label: string;
  stockId: string;
  unitLabel: UnitLabel;
  flex?: number;
  field: Pick<ControllerRenderProps, 'ref' | 'onChange' | 'onBlur'> & {value: StockCountText};
  fieldState: ControllerFieldState;
}

/** Follows the stock level until it is edited. */
export function StockCountField({
  stockId,
  unitLabel,
  field,
  fieldState,
  ...fieldProps
}: StockCountFieldProps) {
  const {t} = useTranslation();
  const {locale} = useMoneyFormat();
  const canEditStock = usePermission('canEditStock');
  const level = useAppSelector(state => selectStockLevels(state)[stockId]);
  const levelText = level === undefined ? '' : formatQuantityInput(level, locale);

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? levelText}
      placeholder={levelText || '0'}
      suffix={unitLabel}
      inputMode={isMeasured(unitLabel) ? 'decimal' : 'numeric'}
      readOnly={!canEditStock}
      hint={canEditStock ? undefined : t('products.stock.notPermitted')}
      error={fieldState.error?.message}
      onChangeText={text => field.onChange(text === levelText ? null : text)}
      onBlur={field.onBlur}
    />
  );
}
