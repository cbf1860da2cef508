import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  Button,
  ErrorState,
  OfflineBanner,
  Row,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components';
import {PeriodStepper} from '../../components/PeriodStepper';
import {useGetCashDayQuery} from '../../features/cash/cashDayQuery';
import type {CashEntryInput} from '../../features/cash/thunks';
import {selectWindowStartDate} from '../../features/days/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useToday} from '../../hooks/useToday';
import {useDateFormat} from '../../i18n/useDateFormat';
import {shiftDate} from '../../models/businessDate';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {RADII} from '../../theme';
import {BreakdownCard} from './components/BreakdownCard';
import {CountCard} from './components/CountCard';
import {DaySummaryActions} from './components/DaySummaryActions';
import {EntryList} from './components/EntryList';
import {ExpectedCashCard} from './components/ExpectedCashCard';

export function CashCountScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatRelativeDate} = useDateFormat();
  const today = useToday();
  const windowStartDate = useAppSelector(selectWindowStartDate);
  const [dayOffset, setDayOffset] = useState(0);
  const date = shiftDate(today, dayOffset);
  const isToday = dayOffset === 0;
  const {currentData: day, isError, refetch} = useGetCashDayQuery(date);
  const addEntry = (kind: CashEntryInput['kind']) => navigate('CashEntry', {kind});

  const footer = (
    <>
      <Row gap={8}>
        {(['in', 'out'] as const).map(kind => (
          <Button
            key={kind}
            flex={1}
            size="small"
            variant="tinted"
            icon={kind === 'in' ? 'plus' : 'minus'}
            label={t(`cash.kinds.${kind}`)}
            onPress={() => addEntry(kind)}
          />
        ))}
      </Row>
      <Button icon="cash-check" label={t('cash.kinds.count')} onPress={() => addEntry('count')} />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader title={t('cash.title')} actions={day && <DaySummaryActions day={day} />} />
      }
      footer={isToday ? footer : undefined}>
      <PeriodStepper
        label={formatRelativeDate(date, today)}
        hasEarlier={date > windowStartDate}
        hasLater={!isToday}
        onStep={step => setDayOffset(dayOffset + step)}
      />
      <OfflineBanner />
      {isError && <ErrorState onRetry={refetch} />}
      {!isError && !day && (
        <SkeletonGroup>
          <Skeleton height={120} radius={RADII.card} />
          <Skeleton height={160} radius={RADII.card} />
        </SkeletonGroup>
      )}
      {!isError && day && (
        <>
          <ExpectedCashCard day={day} />
          {isToday && !day.opening && (
            <Banner
              tone="primary"
              message={t('cash.openingPrompt')}
              action={{label: t('cash.enterOpening'), onPress: () => addEntry('opening')}}
            />
          )}
          {day.lastCount && <CountCard count={day.lastCount} expectedAmount={day.expectedAmount} />}
          <BreakdownCard
            day={day}
            onChangeOpening={isToday && day.opening ? () => addEntry('opening') : undefined}
          />
          <EntryList day={day} />
        </>
      )}
    </Screen>
  );
}
