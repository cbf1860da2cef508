import {AxiosError, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';
import type {Changes, PushRow, Schemas} from '../../src/models/types';
import {getWindowStartDate} from '../fakeServer/pullWindow';
import {createStandInServices} from '../standIns/coreServices';
import {UNREACHABLE_TRANSPORT} from '../standIns/networkSwitch';
import {startOfflineDevice, TEST_TIME_MS} from './offlineDevice';
import type {TestDevice} from './testDevice';

export interface ScriptedResponse {
  status: number;
  data?: unknown;
  contentType?: string;
}

export function createErrorResponse(status: number, code: Schemas['ErrorCode']): ScriptedResponse {
  return {status, data: {code, message: code}};
}

/** Accepts every row and has no changes, until a test replaces one of its answers. */
export class ScriptedServer {
  readonly requests: InternalAxiosRequestConfig[] = [];
  timeMs = TEST_TIME_MS;
  answerRow: (row: PushRow) => Schemas['PushResult'] = () => ({status: 'applied'});
  getChanges: () => Changes | Promise<Changes> = () => ({});
  /** Answers a request in place of the defaults, unless it returns undefined. */
  intercept: (config: InternalAxiosRequestConfig) => ScriptedResponse | undefined = () => undefined;
  private device?: TestDevice;

  /** Returns a signed-in device that is offline until its network is switched on. */
  async startDevice(createServices = createStandInServices): Promise<TestDevice> {
    const services = createServices({
      timeMs: TEST_TIME_MS,
      transport: {...UNREACHABLE_TRANSPORT, httpAdapter: config => this.handleRequest(config)},
    });
    services.network.setConnected(false);
    this.device = await startOfflineDevice({}, services);
    return this.device;
  }

  listPushes(): PushRow[][] {
    return this.requests
      .filter(({url}) => url === '/sync/push')
      .map(({data}) => JSON.parse(data).rows);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    this.requests.push(config);
    const {status, data, contentType} = this.intercept(config) ?? {
      status: 200,
      data: await this.createBody(config),
    };
    const headers = {'content-type': contentType ?? 'application/json'};
    const response = {status, statusText: '', data, headers, config};
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    }
    return response;
  }

  private async createBody({url, data, params}: InternalAxiosRequestConfig): Promise<unknown> {
    if (url === '/sync/push') {
      return {results: JSON.parse(data).rows.map(this.answerRow)};
    }
    if (url !== '/sync/pull') {
      return {store: this.device?.state.settings.store};
    }
    return {
      changes: await this.getChanges(),
      revision: params.since + 1,
      baselineRevision: 0,
      hasMore: false,
      windowStartDate: getWindowStartDate(this.timeMs),
      serverTime: new Date(this.timeMs).toISOString(),
      account: this.device?.state.session.account,
    };
  }
}
