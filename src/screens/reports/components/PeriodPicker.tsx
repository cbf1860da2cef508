import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip, ChipRow, DateRangeSheet} from '../../../components';
import {PeriodStepper} from '../../../components/PeriodStepper';
import {useDateFormat} from '../../../i18n/useDateFormat';
import {resolveDateRange} from '../../../models/dateRangePresets';
import {
  getPeriodContaining,
  getReportRanges,
  PERIOD_UNITS,
  stepPeriod,
  type ReportPeriod,
} from '../../../models/reportPeriod';

interface PeriodPickerProps {
  period: ReportPeriod;
  today: string;
  onChange(period: ReportPeriod): void;
}

export function PeriodPicker({period, today, onChange}: PeriodPickerProps) {
  const {t} = useTranslation();
  const {formatDate, formatDateRange, formatRelativeDate} = useDateFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labels = {
    day: formatRelativeDate(period.from, today),
    week: formatDateRange(period),
    month: formatDate(period.from, 'month'),
    custom: formatDateRange(period),
  };
  return (
    <>
      <ChipRow isInset>
        {PERIOD_UNITS.map(unit => (
          <Chip
            key={unit}
            label={t(`reports.units.${unit}`)}
            isSelected={period.unit === unit}
            onPress={() => onChange(getPeriodContaining(unit, today))}
          />
        ))}
        <Chip
          icon="calendar-blank-outline"
          label={t('reports.units.custom')}
          isSelected={period.unit === 'custom'}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <PeriodStepper
        hasEarlier
        label={labels[period.unit]}
        hasLater={period.to < today}
        onStep={step => onChange(stepPeriod(period, step))}
      />
      {isSheetOpen && (
        <DateRangeSheet
          value={getReportRanges(period, today).current}
          today={today}
          onChange={selection => onChange({...resolveDateRange(selection, today), unit: 'custom'})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
