import {defineConfig} from '@playwright/test';

import {getAfternoonTimeZone} from './e2e/harness/afternoonTimeZone';
import {findChromium} from './e2e/harness/findChromium';

export default defineConfig({
  globalSetup: './e2e/harness/globalSetup.ts',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  workers: process.env.CI ? 2 : 1,
  use: {
    baseURL: process.env.AWNING_PREVIEW_URL,
    actionTimeout: 15_000,
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    locale: 'id-ID',
    timezoneId: getAfternoonTimeZone(),
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: '*.bench.ts', timeout: 300_000},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.ts',
      timeout: 300_000,
      use: {deviceScaleFactor: 1.5},
    },
  ],
});
