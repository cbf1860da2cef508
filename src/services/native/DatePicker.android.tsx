import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../types';
import {toCalendarDate, toLibraryDates} from './datePickerProps';

/** The library's own component resets the dialog whenever a callback prop changes. */
export function DatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toLibraryDates(props),
      mode: 'date',
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
