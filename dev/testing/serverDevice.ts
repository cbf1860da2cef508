import {randomUUID} from 'node:crypto';
import {selectAccountStage} from '../../src/features/session/selectors';
import {syncNow} from '../../src/features/sync/thunks';
import type {AppRuntime} from '../../src/runtime/appRuntime';
import {createStandInServices} from '../standIns/coreServices';
import {TestDevice} from './testDevice';
import {createEmptyStore} from './testLogin';
import type {TestServer} from './testServer';

export function createEmail(): string {
  return `owner-${randomUUID()}@example.com`;
}

export async function signIn(runtime: AppRuntime, server: TestServer, email: string) {
  await runtime.requestCode(email, 'en');
  return runtime.signIn(email, await server.readCode(email));
}

/** Returns a device that is signed in to `email`'s store, which it creates if needed, and synced. */
export async function startServerDevice(
  server: TestServer,
  email: string,
  services = createStandInServices({transport: server.transport}),
): Promise<TestDevice> {
  const device = new TestDevice(services);
  await device.runtime.start();
  await signIn(device.runtime, server, email);
  if (selectAccountStage(device.state) === 'needsStore') {
    await device.dispatch(createEmptyStore());
  }
  await device.dispatch(syncNow());
  return device;
}
