import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Button,
  Column,
  ErrorState,
  Row,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import {PrinterStatus} from '../../../components/PrinterStatus';
import {ReceiptPreview} from '../../../components/ReceiptPreview';
import {useGetSaleDetailsQuery} from '../../../features/sales/saleDetailsQuery';
import {useLayout} from '../../../hooks/useLayout';
import {usePrinting} from '../../../hooks/usePrinting';
import {useReceiptContext} from '../../../hooks/useReceiptContext';
import {buildSaleReceipt} from '../../../models/receipt/saleReceipt';
import {useAppNavigation, useRouteParams} from '../../../navigation/useAppNavigation';
import {RADII} from '../../../theme';
import {SaleOutcome} from './components/SaleOutcome';

function ReceiptSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="center" gap={12} style={styles.skeleton}>
        <Skeleton width={60} height={60} radius={RADII.pill} />
        <Skeleton width={120} />
        <Skeleton width={180} height={40} />
        <Skeleton width="90%" height={300} radius={RADII.field} />
      </Column>
    </SkeletonGroup>
  );
}

export function ReceiptScreen() {
  const {t} = useTranslation();
  const {saleId} = useRouteParams<'Receipt'>();
  const {isNarrow} = useLayout();
  const {popToTabs} = useAppNavigation();
  const {print, shareAsPdf, isSharing} = usePrinting();
  const receiptContext = useReceiptContext();
  const {data: details, isFetching, refetch} = useGetSaleDetailsQuery(saleId);
  const doneButton = <Button label={t('common.done')} onPress={popToTabs} />;

  if (!details) {
    return (
      <Screen footer={doneButton}>
        {isFetching ? (
          <ReceiptSkeleton />
        ) : (
          <ErrorState message={t('selling.receipt.loadFailed')} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  const receipt = buildSaleReceipt(details.sale, receiptContext);
  return (
    <Screen
      footer={
        <>
          <Row gap={8} align="stretch">
            <Button
              flex={1}
              variant="tinted"
              icon="printer-outline"
              label={t('selling.receipt.print')}
              onPress={() => print(receipt)}
            />
            <Button
              flex={isNarrow ? 1.7 : 1}
              variant="tinted"
              icon="share-variant-outline"
              label={t('selling.receipt.shareAsPdf')}
              isBusy={isSharing}
              onPress={() => shareAsPdf(receipt)}
            />
          </Row>
          {doneButton}
        </>
      }>
      <SaleOutcome sale={details.sale} />
      <ReceiptPreview receipt={receipt} />
      <PrinterStatus />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {paddingTop: 10},
});
