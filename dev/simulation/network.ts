import {AxiosError, AxiosHeaders} from 'axios';
import type {AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig} from 'axios';
import {jwtDecode} from 'jwt-decode';
import {createHmac} from 'node:crypto';
import type {Schemas} from '../../src/models/types';
import {TEST_JWT_SECRET, type TestServer} from '../testing/testServer';
import type {SimulatedAccount} from './ledger';
import type {SeededRandom} from './seededRandom';

/** A request or a response on its way. Delivering it can put further messages in flight. */
type Message = () => void | Promise<void>;

function getToken(config: InternalAxiosRequestConfig): string {
  return String(config.headers.Authorization).replace('Bearer ', '');
}

function createExpiredToken(token: string): string {
  const claims = Buffer.from(JSON.stringify({...jwtDecode(token), exp: 1})).toString('base64url');
  const content = `${token.split('.')[0]}.${claims}`;
  return `${content}.${createHmac('sha256', TEST_JWT_SECRET).update(content).digest('base64url')}`;
}

function createPortalResponse(config: InternalAxiosRequestConfig): AxiosResponse {
  const headers = {'content-type': 'text/html'};
  return {status: 200, statusText: 'OK', headers, data: '<h1>Log in</h1>', config};
}

/** Holds every message until the simulation delivers it, so that the seed decides their order. */
export class SimulatedNetwork {
  hasFaults = false;
  readonly expiredTokens = new Set<string>();
  private readonly messages: Message[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly accounts: SimulatedAccount[],
    private readonly random: SeededRandom,
    private readonly countEvent: (name: string) => void,
  ) {}

  get isIdle(): boolean {
    return this.messages.length === 0;
  }

  async deliverMessage(): Promise<void> {
    const index = this.hasFaults ? this.random.pickInteger(0, this.messages.length - 1) : 0;
    await this.messages.splice(index, 1)[0]?.();
  }

  /** Signing in and store setup wait for their answer on screen, so they go straight through. */
  httpAdapter: AxiosAdapter = config => {
    if (config.url === '/auth/login' || config.url === '/store') {
      return this.server.transport.httpAdapter(config);
    }
    return new Promise(resolve => this.messages.push(() => this.deliverRequest(config, resolve)));
  };

  private drawFault(name: string, probability: number): boolean {
    const isDrawn = this.hasFaults && this.random.draw(probability);
    if (isDrawn) {
      this.countEvent(name);
    }
    return isDrawn;
  }

  private async deliverRequest(
    config: InternalAxiosRequestConfig,
    answer: (outcome: AxiosResponse | Promise<AxiosResponse>) => void,
  ): Promise<void> {
    const fail = () => answer(Promise.reject(new AxiosError('Network Error', '', config)));
    const sendUnanswered = () => this.send(config).then(ignoreOutcome, ignoreOutcome);
    if (this.drawFault('lost request', 0.06)) {
      return fail();
    }
    if (this.drawFault('captive portal', 0.02)) {
      return answer(createPortalResponse(config));
    }
    if (this.drawFault('late request', 0.05)) {
      this.messages.push(sendUnanswered);
      return fail();
    }
    if (this.drawFault('repeated request', 0.05)) {
      this.messages.push(sendUnanswered);
    }
    const outcome = this.send(config);
    await outcome.catch(ignoreOutcome);
    this.messages.push(this.drawFault('lost response', 0.08) ? fail : () => answer(outcome));
  }

  /** Sends a copy of the request that its sender can no longer abort. */
  private async send(original: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const token = getToken(original);
    const config = {...original, headers: new AxiosHeaders(original.headers), signal: undefined};
    if (this.expiredTokens.has(token)) {
      config.headers.Authorization = `Bearer ${createExpiredToken(token)}`;
    }
    return config.url === '/sync/push'
      ? this.sendPush(config, token)
      : this.server.transport.httpAdapter(config);
  }

  private async sendPush(config: InternalAxiosRequestConfig, token: string) {
    const request: Schemas['PushRequest'] = JSON.parse(config.data);
    const rows = request.rows.map(row =>
      this.drawFault('rejected row', 0.02) ? {...row, action: {}} : row,
    );
    const data = JSON.stringify({...request, rows});
    const response = await this.server.transport.httpAdapter({...config, data});
    const {results}: Schemas['PushResponse'] = JSON.parse(response.data);
    const account = this.accounts.find(({userId}) => userId === jwtDecode(token).sub);
    request.rows
      .filter((_, index) => results[index]?.status !== 'rejected')
      .forEach(row => account?.model.applyRow(row));
    return response;
  }
}

function ignoreOutcome(): void {}
