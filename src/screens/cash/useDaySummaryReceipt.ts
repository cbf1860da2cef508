import {useTranslation} from 'react-i18next';

import type {CashDayWithSales} from '../../features/cash/cashDayQuery';
import {useMoney} from '../../hooks/useMoney';
import {useReceiptContext} from '../../hooks/useReceiptContext';
import {getCountDifference, listVisibleParts} from '../../models/cash';
import {createRow, createText, joinSections} from '../../models/receipt/blocks';
import {formatByline} from '../../models/receipt/context';
import type {Receipt} from '../../models/receipt/types';
import type {PaymentMethod} from '../../models/types';

export function useDaySummaryReceipt(day: CashDayWithSales): Receipt {
  const {t} = useTranslation();
  const {formatAmount, formatMoney} = useMoney();
  const context = useReceiptContext();
  const {totals, lastCount} = day;

  const header = [
    createText('title', context.store.name),
    createText('heading', t('cash.summary.title')),
    createText('caption', context.formatDate(day.date)),
  ];
  const sales = [
    createRow('body', t('reports.sales'), String(totals.saleCount)),
    ...Object.entries(totals.byMethod).map(([method, {revenue}]) =>
      createRow('body', t(`common.methods.${method as PaymentMethod}`), formatAmount(revenue)),
    ),
    createRow('strong', t('reports.revenue'), formatMoney(totals.revenue)),
    createRow('body', t('reports.discounts'), formatAmount(totals.discountTotal)),
    createRow('body', t('reports.voids'), formatAmount(totals.voidTotal)),
  ];
  const cash = [
    ...listVisibleParts(day).map(part =>
      createRow('body', t(`cash.parts.${part}`), formatAmount(day.amounts[part])),
    ),
    createRow('strong', t('cash.expected'), formatMoney(day.expectedAmount)),
  ];
  const count = lastCount
    ? [
        createText('caption', formatByline(lastCount, context)),
        createRow('body', t('cash.expected'), formatAmount(lastCount.expectedAmount ?? 0)),
        createRow('body', t('cash.counted'), formatAmount(lastCount.amount)),
        createRow('strong', t('cash.difference'), formatMoney(getCountDifference(lastCount))),
      ]
    : [];
  return {
    name: `${t('cash.summary.title')} ${day.date}`,
    blocks: joinSections([header, sales, cash, count]),
  };
}
