import {useState} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import {useMoneyFormat} from '../../hooks/redux';
import {formatAmount, getCurrencySign, parseAmount} from '../../models/money';
import {isMeasured} from '../../models/quantity';
import type {UnitLabel} from '../../models/types';
import {SelectField, type SelectFieldProps} from '../SelectField';
import {SwitchRow, type SwitchRowProps} from '../SwitchRow';
import {TextField, type TextFieldProps} from '../TextField';

interface Binding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

type TextBinding<Values extends FieldValues, Output> = Binding<Values, Output, string> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: TextBinding<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

/**
 * Holds typed text. `useNumberRules` parses it into minor units. Digits are grouped only while
 * the field is not focused, because one backspace would turn `15.000` into the decimal `15.00`.
 */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: TextBinding<Values, Output>) {
  const moneyFormat = useMoneyFormat();
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const amount = parseAmount(field.value, moneyFormat).value;
  const isGrouped = amount !== undefined && !isFocused && !fieldState.invalid;
  return (
    <TextField
      prefix={getCurrencySign(moneyFormat)}
      inputMode={moneyFormat.currencyExponent > 0 ? 'decimal' : 'numeric'}
      {...fieldProps}
      ref={field.ref}
      value={isGrouped ? formatAmount(amount, moneyFormat) : field.value}
      onChangeText={field.onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        field.onBlur();
      }}
      error={fieldState.error?.message}
    />
  );
}

/** Holds typed text. `useNumberRules` parses it into thousandths. */
export function FormQuantityField<Values extends FieldValues, Output>({
  unitLabel,
  ...props
}: TextBinding<Values, Output> & {unitLabel: UnitLabel}) {
  return (
    <FormTextField
      suffix={unitLabel}
      inputMode={isMeasured(unitLabel) ? 'decimal' : 'numeric'}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Binding<Values, Output, string> &
  Omit<SelectFieldProps<string>, 'value' | 'onChange' | 'error'>) {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Binding<Values, Output, boolean> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const {field} = useController({control, name});
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
