import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components';
import type {CashDayWithSales} from '../../../features/cash/cashDayQuery';
import {usePrinting} from '../../../hooks/usePrinting';
import {useDaySummaryReceipt} from '../useDaySummaryReceipt';

export function DaySummaryActions({day}: {day: CashDayWithSales}) {
  const {t} = useTranslation();
  const {print, shareAsPdf, isSharing} = usePrinting();
  const receipt = useDaySummaryReceipt(day);
  return (
    <>
      <IconButton
        icon="printer-outline"
        label={t('cash.summary.print')}
        onPress={() => print(receipt)}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('cash.summary.share')}
        isDisabled={isSharing}
        onPress={() => shareAsPdf(receipt)}
      />
    </>
  );
}
