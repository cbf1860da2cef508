import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  showToast,
  RowListSkeleton,
  StackHeader,
} from '../../components';
import type {PrinterSettings} from '../../features/printing/printerSettings';
import {usePrinting, usePrintService, usePrintState} from '../../hooks/usePrinting';
import {useReceiptContext} from '../../hooks/useReceiptContext';
import {buildTestPage} from '../../models/receipt/testPage';
import {PrinterChoices} from './components/PrinterChoices';
import {PrintOptions} from './components/PrintOptions';
import {usePrinterLookup} from './usePrinterLookup';

const UNAVAILABLE_ICONS = {
  empty: 'printer-pos-outline',
  bluetoothOff: 'bluetooth-off',
  denied: 'bluetooth',
  unsupported: 'file-pdf-box',
} as const;

export function PrinterSettingsScreen() {
  const {t} = useTranslation();
  const {updateSettings} = usePrintService();
  const {settings, pendingJobCount} = usePrintState();
  const {print, isSharing} = usePrinting();
  const {lookup, refreshLookup, openSystemSettings} = usePrinterLookup();
  const receiptContext = useReceiptContext();
  const header = (
    <StackHeader title={t('printing.settings.title')} subtitle={t('printing.settings.subtitle')} />
  );

  if (!settings || !lookup) {
    return (
      <Screen header={header}>
        <RowListSkeleton rowCount={3} />
      </Screen>
    );
  }
  if (lookup.status === 'failed') {
    return (
      <Screen header={header}>
        <ErrorState message={t('printing.settings.listFailed')} onRetry={refreshLookup} />
      </Screen>
    );
  }

  const printTestPage = () => print(buildTestPage(settings.paperWidthMm, receiptContext));
  const saveSettings = (change: Partial<PrinterSettings>) =>
    updateSettings(change).catch(() => showToast('error', t('printing.settings.saveFailed')));

  if (lookup.status !== 'listed' || (lookup.printers.length === 0 && !settings.printer)) {
    const cause = lookup.status === 'listed' ? 'empty' : lookup.status;
    const openSettings = () => openSystemSettings(cause === 'denied' ? 'permissions' : 'bluetooth');
    return (
      <Screen header={header}>
        <EmptyState
          icon={UNAVAILABLE_ICONS[cause]}
          title={t(`printing.settings.${cause}.title`)}
          message={t(`printing.settings.${cause}.message`)}>
          <Button
            label={t(`printing.settings.${cause}.action`)}
            isBusy={isSharing}
            onPress={cause === 'unsupported' ? printTestPage : openSettings}
          />
          {cause !== 'unsupported' && (
            <Button variant="tinted" label={t('common.retry')} onPress={refreshLookup} />
          )}
          {settings.printer && (
            <Button
              variant="text"
              label={t('printing.settings.stopUsing', {name: settings.printer.name})}
              onPress={() => saveSettings({printer: undefined})}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="printer-outline"
          label={t('printing.settings.testPrint')}
          isBusy={pendingJobCount > 0 || isSharing}
          onPress={printTestPage}
        />
      }>
      <PrinterChoices
        printers={lookup.printers}
        selectedPrinter={settings.printer}
        onSelect={printer => saveSettings({printer})}
        onPair={() => openSystemSettings('bluetooth')}
      />
      {settings.printer && <PrintOptions settings={settings} onChange={saveSettings} />}
    </Screen>
  );
}
