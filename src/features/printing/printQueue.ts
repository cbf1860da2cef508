import type {Clock, PrinterPort, Unsubscribe} from '../../services/types';
import {createTaskQueue} from '../../storage/taskQueue';
import {withTimeout} from './withTimeout';

// A cheap printer has a small buffer and drops what overflows it. This pace, 512 bytes a second,
// is about the speed of its paper.
const CHUNK_BYTE_COUNT = 128;
const CHUNK_INTERVAL_MS = 250;

export const CONNECT_TIMEOUT_MS = 12_000;
export const WRITE_TIMEOUT_MS = 5_000;

// Closing the connection at once cuts a receipt short. Keeping it open locks other phones out.
export const IDLE_DISCONNECT_DELAY_MS = 3_000;

/** `interrupted` means that part of the receipt may be on paper. */
export type SendResult = 'sent' | 'unreachable' | 'interrupted';

export interface PrintQueue {
  /** Sends `bytes` after all earlier jobs. It always resolves, and never repeats a job. */
  send(address: string, bytes: Uint8Array): Promise<SendResult>;
}

export function createPrintQueue(printer: PrinterPort, clock: Clock): PrintQueue {
  const cancelIdleDisconnects = new Map<string, Unsubscribe>();
  const enqueue = createTaskQueue();

  /** Returns false if `operation` rejects, or has not settled after `timeoutMs`. */
  function tryWithTimeout(operation: Promise<void>, timeoutMs: number): Promise<boolean> {
    return withTimeout(operation, timeoutMs, clock).then(
      () => true,
      () => false,
    );
  }

  function disconnect(address: string): Promise<boolean> {
    return tryWithTimeout(printer.disconnect(address), WRITE_TIMEOUT_MS);
  }

  async function writeChunks(address: string, bytes: Uint8Array): Promise<boolean> {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
      if (!(await tryWithTimeout(printer.write(address, chunk), WRITE_TIMEOUT_MS))) {
        return false;
      }
      await new Promise<void>(resolve => clock.schedule(resolve, CHUNK_INTERVAL_MS));
    }
    return true;
  }

  async function runJob(address: string, bytes: Uint8Array): Promise<SendResult> {
    cancelIdleDisconnects.get(address)?.();
    if (!(await tryWithTimeout(printer.connect(address), CONNECT_TIMEOUT_MS))) {
      return 'unreachable';
    }
    if (!(await writeChunks(address, bytes))) {
      await disconnect(address);
      return 'interrupted';
    }
    const cancelDisconnect = clock.schedule(() => disconnect(address), IDLE_DISCONNECT_DELAY_MS);
    cancelIdleDisconnects.set(address, cancelDisconnect);
    return 'sent';
  }

  return {send: (address, bytes) => enqueue(() => runJob(address, bytes))};
}
