import {Platform} from 'react-native';

const DISMISSAL_DURATION_MS = 700;

/**
 * On iOS, the gallery and the share sheet report their result while they are still sliding away.
 * A `Modal` that unmounts meanwhile is never dismissed, and then blocks every touch.
 */
export async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, DISMISSAL_DURATION_MS));
  }
}
