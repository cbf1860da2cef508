import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {RADII, type Colors} from '../theme';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
}

export function Card({style, onPress, ...viewProps}: CardProps) {
  const styles = useStyles(createStyles);
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: 16,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
