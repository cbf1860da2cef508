import type {DocumentPicker, PhotoPicker} from '../../../src/services/types';

const JPEG_QUALITY = 0.8;

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function resizeToJpeg(file: File, maxSidePixels: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
}

/** The camera and the gallery both open the browser's file chooser. */
export function createBrowserPhotoPicker(isDenied: () => boolean): PhotoPicker {
  return {
    async pick(_source, maxSidePixels) {
      if (isDenied()) {
        return {status: 'denied'};
      }
      const file = await chooseFile('image/*');
      if (!file) {
        return {status: 'cancelled'};
      }
      const base64 = await readBase64(await resizeToJpeg(file, maxSidePixels));
      return {status: 'picked', photo: {contentType: 'image/jpeg', base64}};
    },
  };
}

export const browserDocumentPicker: DocumentPicker = {
  async pickSpreadsheet(maxByteCount) {
    const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
    if (!file) {
      return {status: 'cancelled'};
    }
    return file.size > maxByteCount
      ? {status: 'tooLarge'}
      : {status: 'picked', fileName: file.name, base64: await readBase64(file)};
  },
};
