import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../context/ServicesContext';
import {useDateFormat} from '../i18n/useDateFormat';
import {AppText} from './AppText';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps {
  value: string | undefined;
  onChange(date: string): void;
  /** The date that the picker opens on while there is no `value`. */
  defaultDate: string;
  onClear?(): void;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  defaultDate,
  onClear,
  placeholder,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const {formatDate} = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatDate(value) : placeholder;

  function selectDate(date: string) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <Field {...fieldProps} isFocused={isPickerOpen}>
        <Touchable
          aria-label={fieldProps.label}
          aria-valuetext={text}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}>
          <Icon name="calendar-blank-outline" size={20} color="textSecondary" />
          <AppText color={value ? 'text' : 'textSecondary'}>{text}</AppText>
        </Touchable>
        {value && onClear ? (
          <IconButton icon="close" variant="text" label={t('common.clearDate')} onPress={onClear} />
        ) : null}
      </Field>
      {isPickerOpen && (
        <DatePicker
          date={value ?? defaultDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8},
});
