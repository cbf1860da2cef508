import {useTranslation} from 'react-i18next';

import {selectCategoriesById, selectProductsById} from '../../../features/catalog/selectors';
import {selectEmployeesById} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useMoney} from '../../../hooks/useMoney';
import {CUSTOM_AMOUNT_KEY} from '../../../models/daySummary';
import {isMeasured} from '../../../models/quantity';
import {getGrossProfit, sumByCategory} from '../../../models/report';
import type {GroupTotals, PaymentMethod, ProductTotals, SalesReport} from '../../../models/types';
import {RankingCard, type RankingRow} from './RankingCard';

export function Breakdowns({report}: {report: SalesReport}) {
  const {t} = useTranslation();
  const {formatMoney, formatQuantity} = useMoney();
  const productsById = useAppSelector(selectProductsById);
  const categoriesById = useAppSelector(selectCategoriesById);
  const employeesById = useAppSelector(selectEmployeesById);
  const discountCaption = report.discountTotal > 0 ? t('reports.beforeDiscounts') : undefined;

  function toProductRow(totals: ProductTotals): RankingRow {
    if (totals.key === CUSTOM_AMOUNT_KEY) {
      return {...totals, name: t('reports.customAmounts')};
    }
    const {name = totals.name, unitLabel} = productsById[totals.key] ?? {};
    const quantity = formatQuantity(
      totals.quantityThousandths,
      isMeasured(unitLabel) ? unitLabel : undefined,
    );
    const profit =
      totals.uncostedTotal > 0
        ? t('reports.noCost')
        : t('reports.profit', {amount: formatMoney(getGrossProfit(totals))});
    return {...totals, name, detail: `${t('reports.sold', {quantity})} · ${profit}`};
  }

  function toGroupRow(group: GroupTotals, name: string): RankingRow {
    return {...group, name, detail: t('reports.saleCount', {count: group.saleCount})};
  }

  return (
    <>
      <RankingCard
        title={t('reports.byProduct')}
        caption={discountCaption}
        rows={report.byProduct.map(toProductRow)}
      />
      <RankingCard
        title={t('reports.byCategory')}
        caption={discountCaption}
        rows={sumByCategory(report.byProduct, productsById, categoriesById).map(group => ({
          ...group,
          name: categoriesById[group.key]?.name ?? t('reports.noCategory'),
        }))}
      />
      <RankingCard
        title={t('reports.byMethod')}
        rows={report.byMethod.map(group =>
          toGroupRow(group, t(`common.methods.${group.key as PaymentMethod}`)),
        )}
      />
      <RankingCard
        title={t('reports.byEmployee')}
        rows={report.byEmployee.map(group =>
          toGroupRow(group, employeesById[group.key]?.name ?? t('records.unknownEmployee')),
        )}
      />
    </>
  );
}
