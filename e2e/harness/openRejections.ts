import {randomUUID} from 'node:crypto';

import type {Device} from './device';

/** Has `rowCount` new categories rejected, and opens Sync status. */
export async function openRejections(device: Device, rowCount: number): Promise<void> {
  const drafts = Array.from({length: rowCount}, (_, index) => ({
    id: randomUUID(),
    name: `Shelf ${index + 1}`,
  }));
  await device.setSwitches({isRefusing: true});
  await device.dispatch('saveCategories', drafts);
  await device.dispatch('syncNow');
  await device.setSwitches({isRefusing: false});
  await device.navigate('SyncStatus');
  await device.getText('Category · Shelf 1').waitFor();
}
