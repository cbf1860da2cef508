import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, Button, Card, Column, ProgressBar, Row} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

export interface RankingRow {
  key: string;
  name: string;
  revenue: number;
  detail?: string;
}

interface RankingCardProps {
  title: string;
  caption?: string;
  rows: RankingRow[];
}

/** Lists the rows by revenue, highest first, each with a bar relative to the highest. */
export function RankingCard({title, caption, rows}: RankingCardProps) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const rankedRows = [...rows].sort((a, b) => b.revenue - a.revenue);
  const topRevenue = rankedRows[0]?.revenue || 1;
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      <Column gap={2}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {caption ? <AppText variant="secondary">{caption}</AppText> : null}
      </Column>
      {rankedRows.slice(0, visibleCount).map(({key, name, revenue, detail}) => (
        <Column key={key} gap={5}>
          <Row justify="space-between">
            <AppText variant="control" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="control" style={styles.amount}>
              {formatMoney(revenue)}
            </AppText>
          </Row>
          <ProgressBar fraction={revenue / topRevenue} />
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        </Column>
      ))}
      {rows.length > visibleCount && (
        <Button
          size="small"
          variant="tinted"
          label={t('reports.showMore', {remainingCount: rows.length - visibleCount})}
          onPress={() => setVisibleCount(visibleCount + ADDED_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0},
});
