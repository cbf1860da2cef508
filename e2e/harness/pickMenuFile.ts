import type {Device} from './device';

/** Opens the menu import and picks a file that holds `content`. */
export async function pickMenuFile(device: Device, content: string | Buffer): Promise<void> {
  await device.navigate('MenuImport');
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.press('Choose a file');
  const file = {name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(content)};
  await (await fileChooser).setFiles(file);
}
