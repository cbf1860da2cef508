import {expect, test} from './harness/fixtures';
import {openRejections} from './harness/openRejections';

// These need a real layout: without row heights, the list cannot tell which rows are on screen.
test.describe('with 2,000 rejections', () => {
  test.beforeEach(async ({device}) => {
    await device.openStore();
    await openRejections(device, 2000);
  });

  test('only the rows near the screen are mounted', async ({device}) => {
    expect(await device.page.getByText('The server could not accept it.').count()).toBeLessThan(50);
  });

  test('one tap retries them all', async ({device}) => {
    await device.press('Retry all');

    await expect(device.getText('Your sales are backed up.')).toBeVisible({timeout: 60_000});
  });

  test("discarding them all restores the server's version", async ({device}) => {
    await device.press('Discard all');
    await device.press('Discard for good');

    await device.getButton('Sync now').waitFor();
    await device.dispatch('syncNow');
    expect((await device.getState()).categories.byId).toEqual({});
  });
});
