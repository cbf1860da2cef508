import {useTranslation} from 'react-i18next';

import {AppText, Column, ListRow, ProductThumbnail} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';
import type {ProductChange} from '../../../models/menuImport/changes';
import type {PlannedProduct} from '../../../models/menuImport/plan';
import {isMeasured} from '../../../models/quantity';
import {sumBy} from '../../../utils/collections';

export function PlannedProductRow({planned}: {planned: PlannedProduct}) {
  const {t} = useTranslation();
  const {formatMoney, formatQuantity} = useMoney();
  const {product, stockCounts, categoryName, changes} = planned;
  const {price, cost, unitLabel, variants} = product;

  function formatValue(field: ProductChange['field'], value: ProductChange['after']): string {
    const isStock = field === 'stock' || field === 'lowStock';
    if (value === undefined) {
      return t(isStock ? 'menuImport.review.untracked' : 'menuImport.review.noValue');
    }
    if (typeof value === 'string') {
      return value;
    }
    return isStock ? formatQuantity(value, unitLabel) : formatMoney(value);
  }

  function formatLabel({field, variantName}: ProductChange): string {
    const fieldName = t(`menuImport.fields.${field}`);
    return variantName ? `${fieldName}, ${variantName}` : fieldName;
  }

  const values = [
    formatMoney(price) + (isMeasured(unitLabel) ? `/${unitLabel}` : ''),
    cost !== undefined && t('menuImport.review.cost', {cost: formatMoney(cost)}),
    Object.keys(stockCounts).length > 0 &&
      formatQuantity(
        sumBy(Object.values(stockCounts), count => count),
        unitLabel,
      ),
  ];
  const summary = [categoryName, ...(changes.length === 0 ? values : [])].filter(Boolean);

  return (
    <ListRow
      leading={<ProductThumbnail product={product} size={40} />}
      title={product.name}
      subtitle={
        <Column gap={2}>
          {summary.length > 0 && <AppText variant="secondary">{summary.join(' · ')}</AppText>}
          {changes.length === 0 && variants.length > 0 && (
            <AppText variant="secondary" numberOfLines={3}>
              {variants
                .map(({name, priceDelta}) => `${name} ${formatMoney(price + priceDelta)}`)
                .join(' · ')}
            </AppText>
          )}
          {changes.map(change => (
            <AppText key={formatLabel(change)} variant="secondary">
              {`${formatLabel(change)}: ${formatValue(change.field, change.before)} → `}
              <AppText variant="secondaryStrong" color="primaryText">
                {formatValue(change.field, change.after)}
              </AppText>
            </AppText>
          ))}
        </Column>
      }
    />
  );
}
