import {createNavigationContainerRef, type ParamListBase} from '@react-navigation/native';
import {act, cleanup, configure, fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Dimensions} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {AppRoot} from '../../src/AppRoot';
import type {AppThunk} from '../../src/features/types';
import {createNavigateAction, type RouteTarget} from '../../src/navigation/useAppNavigation';
import type {DocumentPickResult, PhotoPickResult} from '../../src/services/types';
import {createFakeServer, type FakeServer} from '../fakeServer/createFakeServer';
import {createFakeServerAdapter} from '../fakeServer/httpAdapter';
import {createSwitchedAdapter, openSilentSocket, type ServerSwitches} from '../fakeServer/switches';
import {createStandInPrinter} from '../printer/createStandInPrinter';
import {createStandInBackButton} from '../standIns/backButton';
import {createMemoryClipboard} from '../standIns/clipboard';
import {createStandInServices} from '../standIns/coreServices';
import {DatePickerSheet} from '../standIns/DatePickerSheet';
import {createTextPdfRenderer} from '../standIns/pdfRenderer';
import {createRecordingShareSheet} from '../standIns/shareSheet';
import {TEST_TIME_MS} from './offlineDevice';
import {TestDevice} from './testDevice';
import {createEmptyStore, logIn} from './testLogin';

export const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 44, bottom: 24, left: 0, right: 0},
};

/** The tab navigator updates its state 32 ms after it mounts or changes tab. */
const NAVIGATION_SETTLE_MS = 40;

const startedApps: TestApp[] = [];

configure({asyncUtilTimeout: 10_000});

function waitForTimers(delayMs: number): Promise<void> {
  return act(() => new Promise<void>(resolve => setTimeout(resolve, delayMs)));
}

/** Runs `interact` in `act`, and then lets the updates that it scheduled happen in `act` too. */
async function actAndSettle<Result>(interact: () => Result | Promise<Result>): Promise<Result> {
  const getRouteNames = () => startedApps.map(app => app.routeName).join();
  const previousRouteNames = getRouteNames();
  const result = await act(async () => interact());
  await waitForTimers(0);
  if (getRouteNames() !== previousRouteNames) {
    await waitForTimers(NAVIGATION_SETTLE_MS);
  }
  return result;
}

// Jest's default window is 750 points wide, which the app lays out as a tablet.
Dimensions.set({window: {...PHONE_METRICS.frame, scale: 2, fontScale: 1}});

export interface TestAppOptions {
  stage?: 'signedOut' | 'needsStore' | 'ready';
  email?: string;
  locale?: string;
  currency?: string;
  timeMs?: number;
  createStore?: AppThunk;
  /** Pass another app's server for a second device or account. */
  server?: FakeServer;
}

function createTestServices(
  server: FakeServer,
  switches: ServerSwitches,
  {locale, currency, timeMs}: TestAppOptions,
) {
  const httpAdapter = createSwitchedAdapter(createFakeServerAdapter(server), () => switches);
  const transport = {serverUrl: 'http://127.0.0.1', httpAdapter, openSocket: openSilentSocket};
  const coreServices = createStandInServices({transport, locale, currency, timeMs});
  return {
    ...coreServices,
    photoPicker: {pick: async (): Promise<PhotoPickResult> => ({status: 'cancelled'})},
    documentPicker: {
      pickSpreadsheet: async (): Promise<DocumentPickResult> => ({status: 'cancelled'}),
    },
    shareSheet: createRecordingShareSheet(),
    backButton: createStandInBackButton(),
    clipboard: createMemoryClipboard(),
    pdfRenderer: createTextPdfRenderer(),
    printer: createStandInPrinter(coreServices.clock),
    DatePicker: DatePickerSheet,
  };
}

/** The whole app on stand-ins, connected to a fake server, for Jest screen tests. */
export class TestApp extends TestDevice {
  private readonly navigationRef = createNavigationContainerRef<ParamListBase>();

  constructor(
    readonly services: ReturnType<typeof createTestServices>,
    readonly server: FakeServer,
    readonly switches: ServerSwitches,
  ) {
    super(services);
  }

  get routeName(): string | undefined {
    return this.navigationRef.isReady() ? this.navigationRef.getCurrentRoute()?.name : undefined;
  }

  /** Renders the app, and opens `target` if one is given. */
  async render(...target: RouteTarget | []): Promise<void> {
    render(this.createElement());
    await waitForTimers(NAVIGATION_SETTLE_MS);
    if (target.length !== 0) {
      await this.navigate(...target);
    }
  }

  navigate(...target: RouteTarget): Promise<void> {
    return actAndSettle(() => this.navigationRef.dispatch(createNavigateAction(...target)));
  }

  /** Dispatches `thunk` while the app is rendered. */
  run<Result>(thunk: AppThunk<Result>): Promise<Result> {
    return actAndSettle(() => this.dispatch(thunk));
  }

  setConnected(isConnected: boolean): Promise<void> {
    return actAndSettle(() => this.services.network.setConnected(isConnected));
  }

  advanceClock(durationMs: number): Promise<void> {
    return actAndSettle(() => this.services.clock.advance(durationMs));
  }

  private createElement(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <AppRoot
          services={this.services}
          runtime={this.runtime}
          navigationRef={this.navigationRef}
        />
      </SafeAreaProvider>
    );
  }
}

afterEach(async () => {
  cleanup();
  await Promise.all(startedApps.splice(0).map(app => app.runtime.stop()));
});

/** Returns an app that is not yet rendered: in English, with rupiah, at noon on 10 January 2027. */
export async function startTestApp({
  stage = 'ready',
  email = 'owner@example.com',
  timeMs = TEST_TIME_MS,
  ...options
}: TestAppOptions = {}): Promise<TestApp> {
  const server =
    options.server ?? createFakeServer({getTimeMs: (): number => app.services.clock.getTimeMs()});
  const switches = {delayMs: 0, isRefusing: false};
  const app: TestApp = new TestApp(
    createTestServices(server, switches, {...options, timeMs}),
    server,
    switches,
  );
  startedApps.push(app);
  await app.runtime.start();
  await app.runtime.setPreferences({language: 'en'});
  if (stage !== 'signedOut') {
    const createStore = stage === 'ready' ? (options.createStore ?? createEmptyStore()) : undefined;
    await logIn(app.runtime, app.services, email, createStore);
  }
  return app;
}

/** Presses the control with the accessible name `name`, and lets what it started finish. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, {name});
  await actAndSettle(() => fireEvent.press(control));
}

export async function fill(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await actAndSettle(() => fireEvent.changeText(field, text));
}

/** Presses each character of `keys` on the in-app keypad. */
export async function pressKeys(keys: string): Promise<void> {
  for (const key of keys) {
    await press(key);
  }
}

/** Chooses an option of a `SelectField`. Jest renders the iOS wheel. */
export async function selectOption(label: string, optionLabel: string): Promise<void> {
  await press(label);
  const wheel = screen.root.find(node => String(node.type) === 'RNCPicker');
  const items: {label: string; value: string}[] = wheel.props.items;
  const newIndex = items.findIndex(item => item.label === optionLabel);
  if (newIndex < 0) {
    throw new Error(`${label} has no option ${optionLabel}`);
  }
  await actAndSettle(() =>
    fireEvent(wheel, 'change', {nativeEvent: {newIndex, newValue: items[newIndex]?.value}}),
  );
  await press('Done');
}

/** Chooses a `YYYY-MM-DD` date for a `DateField`. */
export async function pickDate(label: string, date: string): Promise<void> {
  await press(label);
  await fill('YYYY-MM-DD', date);
  await press('Use this date');
}
