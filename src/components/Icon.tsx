import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import {useTheme} from '../context/ThemeContext';
import type {ColorName} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value outside the theme's tokens, such as a product tint. It overrides `color`. */
  colorValue?: string;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({name, size = 22, color = 'text', colorValue}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colorValue ?? colors[color]} />
  );
}
