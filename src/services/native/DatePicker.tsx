import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useTheme} from '../../context/ThemeContext';
import type {DatePickerProps} from '../types';
import {toCalendarDate, toLibraryDates} from './datePickerProps';

/** The iOS picker. iOS has no date dialog, so its calendar is shown in a sheet. */
export function DatePicker(props: DatePickerProps) {
  const {t, i18n} = useTranslation();
  const {scheme, colors} = useTheme();
  const [date, setDate] = useState(props.date);
  return (
    <Sheet
      isOpen
      title={t('common.chooseDate')}
      onClose={props.onCancel}
      footer={<Button label={t('common.done')} onPress={() => props.onSelect(date)} />}>
      <DateTimePicker
        {...toLibraryDates({...props, date})}
        mode="date"
        display="inline"
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.primaryText}
        onValueChange={(_event, localDate) => setDate(toCalendarDate(localDate))}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});
