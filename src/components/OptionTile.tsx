import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {MIN_TOUCH_SIZE, RADII, type Colors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface OptionTileProps {
  label: string;
  caption?: string;
  icon?: IconName;
  isSelected: boolean;
  /** Shrinks the label to one line, where large text would break a word or an amount in two. */
  isSingleLine?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One of several exclusive choices. Tiles in one `Row` share its width. */
export function OptionTile({
  label,
  caption,
  icon,
  isSelected,
  isSingleLine,
  onPress,
  style,
}: OptionTileProps) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} color={color} />}
      <AppText
        variant={icon ? 'secondaryStrong' : 'control'}
        color={color}
        align="center"
        adjustsFontSizeToFit={isSingleLine}
        numberOfLines={isSingleLine ? 1 : 2}>
        {label}
      </AppText>
      {caption ? (
        <AppText variant="secondary" color={isSelected ? color : undefined} align="center">
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: 3,
      paddingVertical: 10,
      borderWidth: 1,
      borderRadius: RADII.field,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {
      paddingHorizontal: 2,
      paddingVertical: 9,
      borderWidth: 2,
      borderColor: colors.primaryText,
      backgroundColor: colors.primaryTint,
    },
  });
