import type {Locator} from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger across `target` from right to left. A mouse drag would end in a click. */
export async function swipeLeft(target: Locator): Promise<void> {
  await target.hover();
  const {x, y, width, height} = await target.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: x + width * (0.95 - (0.9 * step) / STEP_COUNT), y: y + height / 2}],
    });
  }
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await session.detach();
}
