import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {FONTS, type Colors} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  value: Value;
  /** Must contain `value`. For an optional choice, add an option with an empty value. */
  options: readonly {value: Value; label: string}[];
  onChange(value: Value): void;
  isDisabled?: boolean;
}

/** Android opens its dialog from an invisible picker over the field. iOS shows a wheel in a sheet. */
export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const {label, isDisabled} = fieldProps;
  const selectedLabel = options.find(option => option.value === value)?.label;
  const isWheel = Platform.OS === 'ios';
  const closeWheel = () => setIsWheelOpen(false);

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!isDisabled}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.invisible}>
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps}>
      <AppText aria-hidden numberOfLines={1} style={styles.value}>
        {selectedLabel}
      </AppText>
      <Icon name="chevron-down" size={20} color={isDisabled ? 'textSecondary' : 'text'} />
      {isWheel ? (
        <>
          <Touchable
            aria-label={label}
            aria-valuetext={selectedLabel}
            disabled={isDisabled}
            onPress={() => setIsWheelOpen(true)}
            style={StyleSheet.absoluteFill}
          />
          <Sheet
            isOpen={isWheelOpen}
            title={label}
            onClose={closeWheel}
            footer={<Button label={t('common.done')} onPress={closeWheel} />}>
            {picker}
          </Sheet>
        </>
      ) : (
        <View style={StyleSheet.absoluteFill}>{picker}</View>
      )}
    </Field>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    value: {flex: 1},
    // TalkBack skips a view whose opacity is 0.
    invisible: {width: '100%', height: '100%', opacity: 0.01},
    wheelItem: {fontFamily: FONTS.medium, color: colors.text},
  });
