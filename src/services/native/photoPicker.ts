import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import type {Photo, PhotoPicker} from '../types';
import {waitForDismissal} from './waitForDismissal';

const BASE64_SIGNATURES: [string, Photo['contentType']][] = [
  ['/9j/', 'image/jpeg'],
  ['iVBORw0KGgo', 'image/png'],
];

/** The library's `type` is not used: iOS says `image/jpg`, and Android `image/webp` for a JPEG. */
function findContentType(base64: string): Photo['contentType'] | undefined {
  return BASE64_SIGNATURES.find(([signature]) => base64.startsWith(signature))?.[1];
}

export const photoPicker: PhotoPicker = {
  async pick(source, maxSidePixels) {
    const options: OptionsCommon = {
      mediaType: 'photo',
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
      quality: 0.8,
      includeBase64: true,
    };
    const response = await (source === 'camera' ? launchCamera : launchImageLibrary)(options);
    if (source === 'gallery') {
      await waitForDismissal();
    }

    if (response.didCancel) {
      // Without the camera permission, iOS shows a black viewfinder that can only be cancelled.
      return {status: source === 'camera' && Platform.OS === 'ios' ? 'denied' : 'cancelled'};
    }
    if (response.errorCode === 'permission') {
      return {status: 'denied'};
    }
    const base64 = response.assets?.[0]?.base64 ?? '';
    const contentType = findContentType(base64);
    return contentType ? {status: 'picked', photo: {contentType, base64}} : {status: 'unavailable'};
  },
};
