import {AxiosError, type AxiosAdapter} from 'axios';
import type {CoreServices, NetworkMonitor} from '../../src/services/types';

export type Transport = Pick<CoreServices, 'serverUrl' | 'httpAdapter' | 'openSocket'>;

const failRequest: AxiosAdapter = async config => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

const failSocket: Transport['openSocket'] = ({onClose}) => {
  let isCancelled = false;
  Promise.resolve().then(() => isCancelled || onClose());
  return () => {
    isCancelled = true;
  };
};

/** A transport with no server behind it. */
export const UNREACHABLE_TRANSPORT: Transport = {
  serverUrl: 'http://127.0.0.1',
  httpAdapter: failRequest,
  openSocket: failSocket,
};

/** Airplane mode for a transport: while off, requests fail and sockets close. */
export class NetworkSwitch implements NetworkMonitor {
  isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private readonly socketInterrupters = new Set<() => void>();

  constructor(public transport: Transport) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) {
      [...this.socketInterrupters].forEach(interrupt => interrupt());
    }
    this.listeners.forEach(listener => listener(isConnected));
  }

  subscribe: NetworkMonitor['subscribe'] = listener => {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  };

  httpAdapter: AxiosAdapter = config =>
    this.isConnected ? this.transport.httpAdapter(config) : failRequest(config);

  openSocket: Transport['openSocket'] = options => {
    if (!this.isConnected) {
      return failSocket(options);
    }
    const closeConnection = this.transport.openSocket(options);
    const close = () => {
      this.socketInterrupters.delete(interrupt);
      closeConnection();
    };
    const interrupt = () => {
      close();
      options.onClose();
    };
    this.socketInterrupters.add(interrupt);
    return close;
  };
}
