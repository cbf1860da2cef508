import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {
  AppText,
  ErrorState,
  Row,
  Screen,
  Skeleton,
  SkeletonGroup,
  SyncIndicator,
  TabHeader,
} from '../../components';
import {useGetDashboardQuery} from '../../features/dashboard/dashboardQuery';
import {selectStore} from '../../features/settings/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useLayout} from '../../hooks/useLayout';
import {useToday} from '../../hooks/useToday';
import {useDateFormat} from '../../i18n/useDateFormat';
import {RADII} from '../../theme';
import {DashboardCards} from './components/DashboardCards';

export function HomeScreen() {
  const today = useToday();
  const {formatDate} = useDateFormat();
  const {isTablet, isNarrow} = useLayout();
  const storeName = useAppSelector(state => selectStore(state).name);
  // A hidden tab must not read storage after every sale.
  const {data: dashboard, isError, refetch} = useGetDashboardQuery(today, {skip: !useIsFocused()});

  const subtitle = (
    <Row gap={4}>
      <AppText variant="secondary" numberOfLines={1}>
        {formatDate(today, isNarrow ? 'dayMonth' : 'long')} ·
      </AppText>
      <Row style={styles.indicator}>
        <SyncIndicator isShort />
      </Row>
    </Row>
  );

  function renderContent() {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    return dashboard ? <DashboardCards dashboard={dashboard} /> : <HomeSkeleton />;
  }

  return (
    <Screen isFullWidth={isTablet} header={<TabHeader title={storeName} subtitle={subtitle} />}>
      {renderContent()}
    </Screen>
  );
}

function HomeSkeleton() {
  return (
    <SkeletonGroup>
      {[216, 80, 68, 240].map(height => (
        <Skeleton key={height} height={height} radius={RADII.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  indicator: {flexShrink: 0},
});
