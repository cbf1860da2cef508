import type {Page} from '@playwright/test';
import path from 'node:path';

const VIEWPORTS = {
  small: {width: 320, height: 568},
  tablet: {width: 1024, height: 768},
  phone: {width: 390, height: 844},
};

/** Layout that depends on `onLayout` takes a few frames to follow a new viewport. */
const SETTLE_DELAY_MS = 250;

export interface CaptureOptions {
  hasTablet?: boolean;
}

/** Writes `screenshots/<area>/<name>.<size>.<scheme>.png`, and leaves the page a light phone. */
export async function captureState(
  page: Page,
  area: string,
  name: string,
  {hasTablet = false}: CaptureOptions = {},
) {
  await page.evaluate(() => document.fonts.ready);
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    if (size === 'tablet' && !hasTablet) {
      continue;
    }
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: path.join('screenshots', area, `${name}.${size}.${colorScheme}.png`),
      });
    }
  }
}
