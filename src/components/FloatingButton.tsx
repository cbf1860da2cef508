import {StyleSheet} from 'react-native';

import {BUTTON_HEIGHT, SCREEN_MARGIN, SHADOWS} from '../theme';
import {Button, type ButtonProps} from './Button';

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SCREEN_MARGIN;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  return <Button icon="plus" {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    paddingHorizontal: 20,
    boxShadow: SHADOWS.primary,
  },
});
