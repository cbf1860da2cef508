import {AxiosError, type AxiosAdapter} from 'axios';

import type {Schemas} from '../../src/models/types';
import type {Transport} from '../standIns/networkSwitch';

export interface ServerSwitches {
  /** Added to every request. */
  delayMs: number;
  /** Every pushed row is rejected, without reaching the server. */
  isRefusing: boolean;
}

/** Puts the delay and refusal switches between the app and a server, fake or real. */
export function createSwitchedAdapter(
  httpAdapter: AxiosAdapter,
  getSwitches: () => ServerSwitches,
): AxiosAdapter {
  return async config => {
    const {delayMs, isRefusing} = getSwitches();
    const timeoutMs = config.timeout || Infinity;
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
    }
    if (delayMs >= timeoutMs) {
      throw new AxiosError(`timeout of ${timeoutMs} ms exceeded`, AxiosError.ECONNABORTED, config);
    }
    if (isRefusing && config.url === '/sync/push') {
      const {rows}: Schemas['PushRequest'] = JSON.parse(config.data);
      const data: Schemas['PushResponse'] = {
        results: rows.map(() => ({
          status: 'rejected',
          code: 'invalid_row',
          message: 'the refusal switch is on',
        })),
      };
      return {status: 200, statusText: '', headers: {}, config, data};
    }
    return httpAdapter(config);
  };
}

/** The fake server announces nothing, so the app falls back to polling. */
export const openSilentSocket: Transport['openSocket'] = () => () => undefined;
