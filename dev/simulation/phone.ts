import {ActionError} from '../../src/models/actionError';
import type {AppRuntime} from '../../src/runtime/appRuntime';
import type {CoreServices} from '../../src/services/types';
import {createStandInServices, type StandInServices} from '../standIns/coreServices';
import type {StorageOperation} from '../standIns/memoryDatabase';
import {UNREACHABLE_TRANSPORT} from '../standIns/networkSwitch';
import {TestDevice} from '../testing/testDevice';
import type {Outcome} from './ledger';
import type {SeededRandom} from './seededRandom';

const waitForever = () => new Promise<never>(() => {});

interface PhoneOptions {
  transport: Pick<CoreServices, 'serverUrl' | 'httpAdapter'>;
  random: SeededRandom;
  countEvent(name: string): void;
}

/** One run of the app. Once it is killed, none of its storage calls or requests ever return. */
interface AppProcess {
  device: TestDevice;
  isAlive: boolean;
  /** Resolves when the process is killed. */
  killed: Promise<void>;
  kill(): void;
}

/** A phone whose disk fails and whose app is killed, as the seed decides. */
export class SimulatedPhone {
  hasFaults = false;
  /** The ids that the app has created since this was last emptied. */
  createdIds: string[] = [];
  private readonly databases = new Map<string, Map<string, string>>();
  private process: AppProcess;

  constructor(private readonly options: PhoneOptions) {
    this.process = this.createProcess(Date.now(), true);
  }

  get device(): TestDevice {
    return this.process.device;
  }

  get services(): StandInServices {
    return this.device.services;
  }

  get runtime(): AppRuntime {
    return this.device.runtime;
  }

  get isRunning(): boolean {
    const {status} = this.runtime.getSnapshot();
    return this.process.isAlive && (status === 'signedIn' || status === 'signedOut');
  }

  kill(): void {
    this.process.kill();
  }

  async launch(): Promise<void> {
    this.kill();
    this.process = this.createProcess(
      this.services.clock.timeMs,
      this.services.network.isConnected,
    );
    await this.run(this.runtime.start);
  }

  /** Runs `work` until it ends or the app is killed, and returns what the user would have seen. */
  async run(work: () => Promise<unknown>): Promise<Outcome> {
    const uncertainOutcome = this.process.killed.then((): Outcome => 'uncertain');
    try {
      return await Promise.race([work().then((): Outcome => 'confirmed'), uncertainOutcome]);
    } catch (error) {
      if (error instanceof ActionError) {
        return error.code === 'storageFailed' ? 'uncertain' : 'refused';
      }
      if (error instanceof DiskError) {
        return 'uncertain';
      }
      throw error;
    }
  }

  private createProcess(timeMs: number, isConnected: boolean): AppProcess {
    const {transport, random} = this.options;
    const services = createStandInServices({
      timeMs,
      transport: {
        serverUrl: transport.serverUrl,
        httpAdapter: config => (process.isAlive ? transport.httpAdapter(config) : waitForever()),
        openSocket: UNREACHABLE_TRANSPORT.openSocket,
      },
    });
    services.network.isConnected = isConnected;
    services.disk.databases = this.databases;
    services.disk.interceptor = (operation, perform) =>
      this.interceptStorage(process, operation, perform);
    services.random = {
      getFraction: random.getFraction,
      createUuid: () => {
        const id = random.createUuid();
        this.createdIds.push(id);
        return id;
      },
    };
    let reportKill: () => void;
    const process: AppProcess = {
      device: new TestDevice(services),
      isAlive: true,
      killed: new Promise(resolve => (reportKill = resolve)),
      kill() {
        process.isAlive = false;
        reportKill();
      },
    };
    return process;
  }

  private interceptStorage<Result>(
    process: AppProcess,
    operation: StorageOperation,
    perform: () => Result,
  ): Result | Promise<Result> {
    const {random, countEvent} = this.options;
    if (!process.isAlive) {
      return waitForever();
    }
    if (!this.hasFaults || !random.draw(operation === 'getMany' ? 0.003 : 0.04)) {
      return perform();
    }
    const isPerformed = random.draw(0.5);
    const isKill = random.draw(0.5);
    countEvent(`${isKill ? 'kill' : 'error'} ${isPerformed ? 'after' : 'before'} ${operation}`);
    if (isPerformed) {
      perform();
    }
    if (!isKill) {
      throw new DiskError(`${operation} failed`);
    }
    process.kill();
    return waitForever();
  }
}

class DiskError extends Error {}
