import type {Device} from './device';

/** Chooses a generated 1200 × 900 picture through the open photo source sheet. */
export async function choosePhoto(device: Device): Promise<void> {
  const dataUrl = await device.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {width: 1200, height: 900});
    const context = canvas.getContext('2d');
    const circles = [
      ['#7C4A21', 900],
      ['#FFFFFF', 390],
      ['#F2B84B', 290],
      ['#3F8F3A', 70],
    ] as const;
    for (const [color, radius] of circles) {
      if (context) {
        context.fillStyle = color;
        context.beginPath();
        context.arc(600, 450, radius, 0, 2 * Math.PI);
        context.fill();
      }
    }
    return canvas.toDataURL('image/png');
  });
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.press('Gallery');
  const buffer = Buffer.from(dataUrl.split(',')[1] ?? '', 'base64');
  await (await fileChooser).setFiles({name: 'dish.png', mimeType: 'image/png', buffer});
  await device.getButton('Gallery').waitFor({state: 'hidden'});
}
