import {test as baseTest, expect, type Page} from '@playwright/test';
import path from 'node:path';

import {Device} from './device';
import {captureState, type CaptureOptions} from './screenshots';

interface Fixtures {
  /** Launched and signed out. */
  device: Device;
  /** Another phone, launched and signed out. */
  secondDevice: Device;
  /** Photographs `device`, into the directory named after the test file. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

/** Fails the test if the app throws an uncaught error. */
async function provideDevice(page: Page, runTest: (device: Device) => Promise<void>) {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  const device = new Device(page);
  await device.launch();
  await runTest(device);
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  device: ({page}, runTest) => provideDevice(page, runTest),
  async secondDevice({browser}, runTest) {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), runTest);
    await context.close();
  },
  capture({device}, runTest, {file}) {
    const area = path.basename(file, '.shots.ts');
    return runTest((name, options) => captureState(device.page, area, name, options));
  },
});

export {expect};
export type {Device};
