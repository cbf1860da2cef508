import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  OfflineState,
  Row,
  Screen,
  RowListSkeleton,
  StackHeader,
} from '../../components';
import {useGetSaleDetailsQuery} from '../../features/sales/saleDetailsQuery';
import type {SaleDetails} from '../../features/sales/storedSaleDetails';
import {usePermission} from '../../hooks/redux';
import {usePrinting} from '../../hooks/usePrinting';
import {useReceiptContext} from '../../hooks/useReceiptContext';
import {isOfflineError} from '../../i18n/translateError';
import {formatOrderNumber} from '../../models/order';
import {buildSaleReceipt} from '../../models/receipt/saleReceipt';
import {useRouteParams} from '../../navigation/useAppNavigation';
import {SaleItemsCard} from './components/SaleItemsCard';
import {SalePayments} from './components/SalePayments';
import {SaleSummary} from './components/SaleSummary';
import {VoidSheet} from './components/VoidSheet';

export function SaleDetailScreen() {
  const {t} = useTranslation();
  const {saleId} = useRouteParams<'SaleDetail'>();
  const {currentData: details, error, isFetching, refetch} = useGetSaleDetailsQuery(saleId);

  if (details) {
    return <LoadedSale details={details} />;
  }

  function renderPlaceholder() {
    if (isFetching) {
      return <RowListSkeleton rowCount={4} />;
    }
    if (error) {
      return isOfflineError(error) ? (
        <OfflineState message={t('records.sale.offline')} onRetry={refetch} />
      ) : (
        <ErrorState onRetry={refetch} />
      );
    }
    return (
      <EmptyState
        icon="magnify"
        title={t('records.sale.notFound')}
        message={t('errors.action.notFound')}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('records.sale.title')} />}>{renderPlaceholder()}</Screen>
  );
}

function LoadedSale({details}: {details: SaleDetails}) {
  const {t} = useTranslation();
  const {sale} = details;
  const canVoid = usePermission('canDelete') && !sale.void;
  const [isVoidOpen, setIsVoidOpen] = useState(false);
  const receiptContext = useReceiptContext();
  const {print, shareAsPdf, isSharing} = usePrinting();
  const buildCopy = () => buildSaleReceipt(sale, receiptContext, {isCopy: true});

  return (
    <Screen
      header={
        <StackHeader
          title={t('common.orderNumber', {number: formatOrderNumber(sale)})}
          actions={
            <IconButton
              icon="share-variant-outline"
              label={t('records.sale.share')}
              isDisabled={isSharing}
              onPress={() => shareAsPdf(buildCopy())}
            />
          }
        />
      }
      footer={
        <Row gap={8} align="stretch">
          {canVoid && (
            <Button
              flex={1}
              variant="dangerTinted"
              icon="cancel"
              label={t('records.void.action')}
              onPress={() => setIsVoidOpen(true)}
            />
          )}
          <Button
            flex={1.25}
            icon="printer-outline"
            label={t('records.sale.reprint')}
            onPress={() => print(buildCopy())}
          />
        </Row>
      }>
      <SaleSummary details={details} />
      <SaleItemsCard sale={sale} />
      <SalePayments details={details} />
      <VoidSheet
        isOpen={isVoidOpen && canVoid}
        details={details}
        onClose={() => setIsVoidOpen(false)}
      />
    </Screen>
  );
}
