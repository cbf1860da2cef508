import {useEffect, useRef, useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import {exportTransactions, type ExportStage} from '../../features/export/exportTransactions';
import {useAppDispatch} from '../../hooks/redux';
import type {DateRange} from '../../models/businessDate';

type ExportState =
  | {status: 'idle' | 'needsPro'}
  | {status: 'running'; stage: ExportStage}
  | {status: 'failed'; error: unknown};

/** Exports a range and opens the share sheet. Unmounting cancels a running export. */
export function useExport(onShared: () => void) {
  const dispatch = useAppDispatch();
  const {shareSheet} = useServices();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const abortController = useRef<AbortController>(undefined);

  useEffect(() => () => abortController.current?.abort(), []);

  async function startExport(range: DateRange) {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    try {
      const result = await dispatch(
        exportTransactions(range, {signal, onStage: stage => setState({status: 'running', stage})}),
      );
      if (result.status === 'needsPro') {
        setState(result);
      } else if (!signal.aborted) {
        // iOS cannot present the share sheet while our own sheet is closing, so ours closes last.
        await shareSheet.shareFile(result.file);
        onShared();
      }
    } catch (error) {
      if (!signal.aborted) {
        setState({status: 'failed', error});
      }
    }
  }

  return {state, startExport, resetExport: () => setState({status: 'idle'})};
}
