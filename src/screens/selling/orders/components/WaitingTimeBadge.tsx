import {useTranslation} from 'react-i18next';

import {Badge} from '../../../../components';
import {useTimeMs} from '../../../../hooks/useToday';
import type {Tone} from '../../../../theme';
import {MS_PER_MINUTE} from '../../../../utils/time';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const WARNING_MINUTES = 10;
const DANGER_MINUTES = 30;

function getTone(minuteCount: number): Tone {
  if (minuteCount >= DANGER_MINUTES) {
    return 'danger';
  }
  return minuteCount >= WARNING_MINUTES ? 'warning' : 'success';
}

export function WaitingTimeBadge({createdAt}: {createdAt: string}) {
  const {t} = useTranslation();
  const minuteCount = Math.floor((useTimeMs() - Date.parse(createdAt)) / MS_PER_MINUTE);

  function formatWaitingTime(): string {
    if (minuteCount >= MINUTES_PER_DAY) {
      return t('selling.orders.days', {count: Math.floor(minuteCount / MINUTES_PER_DAY)});
    }
    if (minuteCount >= MINUTES_PER_HOUR) {
      return t('selling.orders.hours', {
        hours: Math.floor(minuteCount / MINUTES_PER_HOUR),
        minutes: minuteCount % MINUTES_PER_HOUR,
      });
    }
    // Another phone's clock can be ahead, which makes the count negative.
    return minuteCount > 0
      ? t('selling.orders.minutes', {minutes: minuteCount})
      : t('selling.orders.justNow');
  }

  return <Badge icon="clock-outline" tone={getTone(minuteCount)} label={formatWaitingTime()} />;
}
