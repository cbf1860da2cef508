import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {RADII, type Colors} from '../theme';
import {AppText} from './AppText';

const MAX_SHOWN_COUNT = 99;

/** A filled count on an icon. It draws nothing for 0. */
export function CountBadge({count}: {count: number}) {
  const styles = useStyles(createStyles);
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      alignItems: 'center',
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
