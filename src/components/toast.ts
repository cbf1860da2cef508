import {AccessibilityInfo} from 'react-native';
import Toast, {type ToastShowParams} from 'react-native-toast-message';

const VISIBILITY_TIME_MS = {success: 2500, info: 3500, error: 5000};

export type ToastType = keyof typeof VISIBILITY_TIME_MS;

let visibleToast: ToastShowParams | undefined;

export function showToast(type: ToastType, message: string, detail?: string): void {
  visibleToast = {
    type,
    text1: message,
    text2: detail,
    visibilityTime: VISIBILITY_TIME_MS[type],
    onHide: forgetToast,
  };
  Toast.show(visibleToast);
  // iOS has no live regions, and Android's announce only changes to a view that is already mounted.
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
}

/** Shows the visible toast again. A toast that was shown in a sheet would close with that sheet. */
export function replayToast(): void {
  if (visibleToast) {
    Toast.show(visibleToast);
  }
}

export function forgetToast(): void {
  visibleToast = undefined;
}
