import {createContext, useContext} from 'react';
import type {PrintService} from '../features/printing/printService';

export const PrintServiceContext = createContext<PrintService | undefined>(undefined);

export function usePrintService(): PrintService {
  const printService = useContext(PrintServiceContext);
  if (!printService) {
    throw new Error('usePrintService requires a PrintingProvider');
  }
  return printService;
}
