import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({gap = 0, flex, align, justify, style, ...viewProps}: StackProps) {
  return (
    <View {...viewProps} style={[{gap, flex, alignItems: align, justifyContent: justify}, style]} />
  );
}

export function Row({
  gap = 12,
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & {isWrapping?: boolean}) {
  return (
    <Column
      {...stackProps}
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
