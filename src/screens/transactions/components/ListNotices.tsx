import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner, OfflineBanner} from '../../../components';
import {useStoredDaysMessage} from '../../../hooks/useServerPaging';
import {useCountPaidTwiceQuery} from '../../../features/sales/saleListQueries';
import {useToday} from '../../../hooks/useToday';
import {listDates} from '../../../models/businessDate';
import {resolveDateRange} from '../../../models/dateRangePresets';
import type {ListControls} from '../useListControls';

const PAID_TWICE_RANGE = 'last30Days';

interface ListNoticesProps {
  controls: ListControls;
  isMissingOlderDays: boolean;
}

export function ListNotices({controls, isMissingOlderDays}: ListNoticesProps) {
  const {t} = useTranslation();
  const storedDaysMessage = useStoredDaysMessage();
  const dates = listDates(resolveDateRange(PAID_TWICE_RANGE, useToday()));
  const {data: paidTwiceCount = 0} = useCountPaidTwiceQuery(dates, {skip: !useIsFocused()});
  return (
    <>
      <OfflineBanner style={styles.notice} />
      {isMissingOlderDays && (
        <Banner
          tone="neutral"
          icon="calendar-clock-outline"
          message={storedDaysMessage}
          style={styles.notice}
        />
      )}
      {paidTwiceCount > 0 && controls.kind !== 'paidTwice' && (
        <Banner
          message={t('records.paidTwice.notice', {count: paidTwiceCount})}
          action={{
            label: t('records.paidTwice.review'),
            onPress: () => controls.applyView(PAID_TWICE_RANGE, 'paidTwice'),
          }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginVertical: 4},
});
