import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, Button, Card, Column, Icon, ProgressBar, Row} from '../../../components';
import {selectProductsById} from '../../../features/catalog/selectors';
import {useAppSelector, usePermission} from '../../../hooks/redux';
import {useMoney} from '../../../hooks/useMoney';
import {listTopProducts} from '../../../models/dashboard';
import type {ProductTotalsByKey} from '../../../models/daySummary';
import {isMeasured} from '../../../models/quantity';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export function TopProductsCard({totalsByKey}: {totalsByKey: ProductTotalsByKey}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatQuantity} = useMoney();
  const canSell = usePermission('canSell');
  const topProducts = listTopProducts(totalsByKey, useAppSelector(selectProductsById));

  if (topProducts.length === 0) {
    return (
      <Card>
        <Column gap={4}>
          <AppText role="heading" variant="section">
            {t('records.home.topProducts')}
          </AppText>
          <AppText color="textSecondary">{t('records.home.noTopProducts')}</AppText>
        </Column>
        {canSell && (
          <Button
            variant="tinted"
            size="small"
            icon="calculator-variant-outline"
            label={t('records.startSelling')}
            onPress={() => navigate('Cashier')}
          />
        )}
      </Card>
    );
  }

  return (
    <Card onPress={() => navigate('Products')}>
      <Row justify="space-between">
        <AppText variant="section">{t('records.home.topProducts')}</AppText>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Row>
      {topProducts.map(({productId, name, quantityThousandths, unitLabel, fraction}) => (
        <Column key={productId} gap={5}>
          <Row justify="space-between">
            <AppText variant="control" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="secondary" style={styles.quantity}>
              {t('records.home.sold', {
                quantity: formatQuantity(
                  quantityThousandths,
                  isMeasured(unitLabel) ? unitLabel : undefined,
                ),
              })}
            </AppText>
          </Row>
          <ProgressBar fraction={fraction} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  quantity: {flexShrink: 0},
});
