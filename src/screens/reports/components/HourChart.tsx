import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, Card, Column, Row} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {selectStore} from '../../../features/settings/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useMoney} from '../../../hooks/useMoney';
import {listTradingHours} from '../../../models/report';
import type {GroupTotals} from '../../../models/types';
import type {Colors} from '../../../theme';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_COUNT = 8;

export function HourChart({byHour}: {byHour: GroupTotals[]}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatMoney} = useMoney();
  const dayStartHour = useAppSelector(state => selectStore(state).dayStartHour);
  const hours = listTradingHours(byHour, dayStartHour);
  const [busiestHour] = [...hours].sort((a, b) => b.revenue - a.revenue);
  if (!busiestHour?.revenue) {
    return null;
  }
  const labelInterval = Math.ceil(hours.length / MAX_LABEL_COUNT);
  return (
    <Card>
      <Column gap={2}>
        <AppText role="heading" variant="section">
          {t('reports.byHour')}
        </AppText>
        <AppText variant="secondary">
          {`${t('reports.busiestHour', {hour: `${busiestHour.key}:00`})} · ${formatMoney(busiestHour.revenue)}`}
        </AppText>
      </Column>
      <Row gap={4} align="flex-end" justify="center">
        {hours.map(({key, revenue}, index) => (
          <View
            key={key}
            accessible
            role="img"
            aria-label={`${key}:00, ${formatMoney(revenue)}`}
            style={styles.column}>
            <View
              style={[
                styles.bar,
                key === busiestHour.key && styles.busiestBar,
                {height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * revenue) / busiestHour.revenue)},
              ]}
            />
            {index % labelInterval === 0 && (
              <AppText
                variant="caption"
                align="center"
                maxFontSizeMultiplier={1.1}
                style={styles.label}>
                {key}
              </AppText>
            )}
          </View>
        ))}
      </Row>
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    column: {flex: 1, maxWidth: 48, paddingBottom: 22, alignItems: 'center'},
    bar: {
      alignSelf: 'stretch',
      borderRadius: 6,
      backgroundColor: colors.primaryText,
      opacity: 0.45,
    },
    busiestBar: {opacity: 1},
    label: {position: 'absolute', bottom: 0, width: 24},
  });
