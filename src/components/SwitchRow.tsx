import {StyleSheet} from 'react-native';

import {ListRow, type ListRowProps} from './ListRow';
import {SwitchTrack} from './SwitchTrack';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'style'
> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({value, onChange, isDisabled, style, ...rowProps}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[isDisabled && styles.disabled, style]}
      trailing={<SwitchTrack isOn={value} />}
    />
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: 0.5},
});
