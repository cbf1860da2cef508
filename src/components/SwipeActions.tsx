import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {useTheme} from '../context/ThemeContext';
import {TONES, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Touchable} from './Touchable';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  /** Closes the actions when it changes, as when a list reuses the row for another item. */
  resetKey?: string;
  children: ReactNode;
}

/** Reveals actions on a left swipe. They are shortcuts: each also needs a visible control. */
export function SwipeActions({actions, resetKey, children}: SwipeActionsProps) {
  const {colors} = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [resetKey]);

  const renderActions = (swipeable: SwipeableMethods) => (
    <Row aria-hidden gap={0} align="stretch">
      {actions.map(({label, icon, tone, onPress}) => (
        <Touchable
          key={label}
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            onPress();
          }}
          style={[styles.action, {backgroundColor: colors[TONES[tone].background]}]}>
          <Icon name={icon} color={TONES[tone].foreground} />
          <AppText variant="caption" color={TONES[tone].foreground} align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      childrenContainerStyle={{backgroundColor: colors.surface}}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {width: 80, alignItems: 'center', justifyContent: 'center', gap: 2},
});
