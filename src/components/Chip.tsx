import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {RADII, SCREEN_MARGIN, type Colors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Omit it for a chip that is an action. With it, the role defaults to `radio`. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** A selected `filter` is filled, and a selected `option` is outlined. */
  variant?: 'filter' | 'option';
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  variant = 'filter',
  icon,
  trailingIcon,
}: ChipProps) {
  const styles = useStyles(createStyles);
  const selectedColor = variant === 'filter' ? 'onPrimary' : 'primaryText';
  const color = isSelected ? selectedColor : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles[variant]]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="control" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Pass true inside padded content, so that the chips scroll to the edges of the screen. */
  isInset?: boolean;
}

/** Chips on one line that scrolls sideways. */
export function ChipRow({children, isInset = false}: ChipRowProps) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, isInset && styles.inset]}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    chip: {
      minHeight: 40,
      maxWidth: 280,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 16,
      borderWidth: 1,
      borderRadius: RADII.pill,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    filter: {borderColor: colors.primary, backgroundColor: colors.primary},
    option: {
      paddingHorizontal: 15,
      borderWidth: 2,
      borderColor: colors.primaryText,
      backgroundColor: colors.primaryTint,
    },
    row: {flexGrow: 0, flexShrink: 0},
    inset: {marginHorizontal: -SCREEN_MARGIN, marginVertical: -4},
    rowContent: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4},
  });
