import type {Clock, PairedPrinter, PrinterAccess, PrinterPort} from '../../src/services/types';
import {createObservable, type Observable} from '../../src/utils/observable';
import {formatPrintout, interpretEscPos, type Printout} from './interpretEscPos';

const BUFFER_BYTE_COUNT = 256;
const PRINTED_BYTES_PER_MS = 1;

export const NARROW_PRINTER: PairedPrinter = {address: '66:22:0A:58:00:01', name: 'RPP02N'};
const WIDE_PRINTER: PairedPrinter = {address: '66:22:0A:80:00:02', name: 'POS-80'};

export type PrinterFault = 'none' | 'unreachable' | 'writeThrows' | 'writeHangs';

export interface Paper extends Printout {
  columnCount: number;
}

export interface StandInPrinterState {
  access: PrinterAccess;
  fault: PrinterFault;
  pairedPrinters: PairedPrinter[];
  papers: Paper[];
}

export interface StandInPrinter extends PrinterPort, Observable<StandInPrinterState> {
  /** Returns the lines of each printed paper, oldest first. */
  getPrintedText(): string[][];
}

interface Connection {
  address: string;
  earlierPapers: Paper[];
  receivedBytes: number[];
  bufferEmptyAtMs: number;
}

/**
 * Two paired printers (58 and 80 mm) that are stricter than real ones: they fail where a real
 * printer would lose bytes from its buffer or print nonsense.
 */
export function createStandInPrinter(clock: Pick<Clock, 'getTimeMs'>): StandInPrinter {
  let connection: Connection | undefined;
  const {getState, setState, subscribe} = createObservable<StandInPrinterState>({
    access: 'granted',
    fault: 'none',
    pairedPrinters: [NARROW_PRINTER, WIDE_PRINTER],
    papers: [],
  });

  function receiveBytes(target: Connection, bytes: Uint8Array) {
    const nowMs = clock.getTimeMs();
    const emptyAtMs = Math.max(nowMs, target.bufferEmptyAtMs) + bytes.length / PRINTED_BYTES_PER_MS;
    if ((emptyAtMs - nowMs) * PRINTED_BYTES_PER_MS > BUFFER_BYTE_COUNT) {
      throw new Error(`${bytes.length} bytes overflowed the ${BUFFER_BYTE_COUNT}-byte buffer`);
    }
    target.bufferEmptyAtMs = emptyAtMs;
    target.receivedBytes.push(...bytes);

    const columnCount = target.address === WIDE_PRINTER.address ? 48 : 32;
    const printouts = interpretEscPos(target.receivedBytes, columnCount);
    const papers = printouts.map(printout => ({...printout, columnCount}));
    setState({papers: [...target.earlierPapers, ...papers]});
  }

  return {
    getState,
    setState,
    subscribe,
    getPrintedText: () => getState().papers.map(paper => formatPrintout(paper, paper.columnCount)),

    requestAccess: async () => getState().access,
    openSettings: async () => setState({access: 'granted'}),
    listPaired: async () => getState().pairedPrinters,
    async connect(address) {
      if (getState().access !== 'granted' || getState().fault === 'unreachable') {
        throw new Error(`Connection to ${address} failed`);
      }
      if (connection?.address !== address) {
        connection = {
          address,
          earlierPapers: getState().papers,
          receivedBytes: [],
          bufferEmptyAtMs: 0,
        };
      }
    },
    async write(address, bytes) {
      if (connection?.address !== address) {
        throw new Error(`Not connected to ${address}`);
      }
      if (getState().fault === 'writeHangs') {
        return new Promise(() => {});
      }
      if (getState().fault !== 'none') {
        throw new Error(`Write to ${address} failed`);
      }
      receiveBytes(connection, bytes);
    },
    async disconnect(address) {
      if (connection?.address === address) {
        connection = undefined;
      }
    },
  };
}
