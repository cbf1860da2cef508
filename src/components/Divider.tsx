import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import type {Colors} from '../theme';

export function Divider({style}: {style?: StyleProp<ViewStyle>}) {
  return <View style={[useStyles(createStyles).divider, style]} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({divider: {height: 1, backgroundColor: colors.border}});
