import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDateFormat} from '../i18n/useDateFormat';
import {countDays} from '../models/businessDate';
import {
  DATE_RANGE_PRESETS,
  resolveDateRange,
  type DateRangeSelection,
} from '../models/dateRangePresets';
import {MAX_RANGE_DAY_COUNT} from '../models/limits';
import {Button} from './Button';
import {Chip} from './Chip';
import {DateField} from './DateField';
import {FieldError} from './Field';
import {Sheet} from './Sheet';
import {Row} from './Stack';

interface DateRangeProps {
  value: DateRangeSelection;
  today: string;
  onChange(selection: DateRangeSelection): void;
}

/** The sheet is open for as long as it is mounted. A preset applies with one tap. */
export function DateRangeSheet({
  value,
  today,
  onChange,
  onClose,
}: DateRangeProps & {onClose(): void}) {
  const {t} = useTranslation();
  const [customRange, setCustomRange] = useState(() => resolveDateRange(value, today));
  const {from, to} = customRange;
  const isTooLong = countDays(customRange) > MAX_RANGE_DAY_COUNT;

  function applySelection(selection: DateRangeSelection) {
    onChange(selection);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('common.dateRange.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.apply')}
          isDisabled={isTooLong}
          onPress={() => applySelection(customRange)}
        />
      }>
      <Row isWrapping gap={8}>
        {DATE_RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            variant="option"
            label={t(`common.dateRange.${preset}`)}
            isSelected={preset === value}
            onPress={() => applySelection(preset)}
          />
        ))}
      </Row>
      <Row gap={8}>
        <DateField
          flex={1}
          label={t('common.dateRange.from')}
          value={from}
          defaultDate={today}
          maximumDate={today}
          onChange={date => setCustomRange({from: date, to: date > to ? date : to})}
        />
        <DateField
          flex={1}
          label={t('common.dateRange.to')}
          value={to}
          defaultDate={today}
          maximumDate={today}
          onChange={date => setCustomRange({from: date < from ? date : from, to: date})}
        />
      </Row>
      {isTooLong && <FieldError message={t('common.dateRange.tooLong')} />}
    </Sheet>
  );
}

/** A chip that names the range and opens the sheet. */
export function DateRangeChip(props: DateRangeProps) {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const {value} = props;
  const label = typeof value === 'string' ? t(`common.dateRange.${value}`) : formatDateRange(value);
  return (
    <>
      <Chip
        role="button"
        isSelected
        icon="calendar-blank-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
