import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {lookUpPrinters, type PrinterLookup} from '../../features/printing/pairedPrinters';

/** Lists the paired printers, and again when the user returns from the system's settings. */
export function usePrinterLookup() {
  const {t} = useTranslation();
  const {printer, lifecycle} = useServices();
  const [lookup, setLookup] = useState<PrinterLookup>();
  // Android's permission prompt also ends in a foreground event. Refreshing on every such event
  // would prompt again, without end.
  const isInSystemSettings = useRef(false);

  const refreshLookup = useCallback(() => lookUpPrinters(printer).then(setLookup), [printer]);

  useEffect(() => {
    void refreshLookup();
    return lifecycle.subscribeToForeground(() => {
      if (isInSystemSettings.current) {
        isInSystemSettings.current = false;
        void refreshLookup();
      }
    });
  }, [lifecycle, refreshLookup]);

  function openSystemSettings(page: 'bluetooth' | 'permissions') {
    isInSystemSettings.current = true;
    printer.openSettings(page).catch(() => showToast('error', t('printing.settings.openFailed')));
  }

  return {lookup, refreshLookup, openSystemSettings};
}
