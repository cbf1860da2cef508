import {useMemo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../components/toast';
import {useServices} from '../context/ServicesContext';
import {
  createPrintService,
  type PrintOutcome,
  type PrintService,
} from '../features/printing/printService';
import type {Receipt} from '../models/receipt/types';
import type {Services} from '../services/types';

// A phone has one print queue, which outlives the screens that add jobs to it.
const printServices = new WeakMap<Services, PrintService>();

export function usePrintService(): PrintService {
  const services = useServices();
  const printService = printServices.get(services) ?? createPrintService(services);
  printServices.set(services, printService);
  return printService;
}

export function usePrintState() {
  const printService = usePrintService();
  return useSyncExternalStore(printService.subscribe, printService.getState);
}

/** Returns actions that return at once, never throw, and tell the user their own outcome. */
export function usePrinting() {
  const {t} = useTranslation();
  const printService = usePrintService();
  const isSharing = useSyncExternalStore(
    printService.subscribe,
    () => printService.getState().isRenderingPdf,
  );

  return useMemo(() => {
    function showOutcome(outcome: PrintOutcome) {
      if (outcome === 'sent') {
        showToast('success', t('printing.sent'));
      } else if (outcome === 'pdfFailed') {
        showToast('error', t('printing.pdfFailed'));
      }
    }

    return {
      isSharing,
      print(receipt: Receipt) {
        void printService.print(receipt).then(showOutcome);
      },
      printAutomatically(receipt: Receipt) {
        void printService.printAutomatically(receipt);
      },
      shareAsPdf(receipt: Receipt) {
        void printService.shareAsPdf(receipt).then(showOutcome);
      },
    };
  }, [isSharing, printService, t]);
}
