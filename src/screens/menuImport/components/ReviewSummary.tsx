import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {AmountText, AppText, Banner, GradientCard} from '../../../components';
import type {ImportPlan} from '../../../models/menuImport/plan';

/** Returns "12 new · 3 changed", without the parts that are zero. */
export function formatCounts(t: TFunction, addedCount: number, changedCount: number): string {
  return [
    addedCount > 0 && t('menuImport.review.addedCount', {count: addedCount}),
    changedCount > 0 && t('menuImport.review.changedCount', {count: changedCount}),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Says what importing would do, or why it would do nothing. */
export function ReviewSummary({plan}: {plan: ImportPlan}) {
  const {t} = useTranslation();
  const {added, changed, unchanged, errors, exceededLimit} = plan;
  const productCount = added.length + changed.length;

  if (exceededLimit) {
    const {code, count, limit} = exceededLimit;
    const message = t(`menuImport.review.${code}`, {total: count, limit, excess: count - limit});
    return <Banner tone="danger" message={message} />;
  }
  if (productCount === 0) {
    return unchanged.length > 0 ? (
      <Banner tone="success" message={t('menuImport.review.upToDate')} />
    ) : (
      <Banner tone="danger" message={t('menuImport.review.nothingReadable')} />
    );
  }
  const caption = [
    formatCounts(t, added.length, changed.length),
    errors.length > 0 && t('menuImport.review.skippedCount', {count: errors.length}),
  ];
  return (
    <GradientCard>
      <AppText variant="label" color="onPrimarySecondary">
        {t('menuImport.review.ready')}
      </AppText>
      <AmountText variant="amount" color="onPrimary">
        {t('menuImport.review.productCount', {count: productCount})}
      </AmountText>
      <AppText variant="secondary" color="onPrimarySecondary">
        {caption.filter(Boolean).join(' · ')}
      </AppText>
    </GradientCard>
  );
}
