import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';

import {useStyles} from '../context/ThemeContext';
import {DARK_COLORS, RADII, SCREEN_MARGIN, SHADOWS, type Colors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Column} from './Stack';
import {forgetToast, replayToast} from './toast';

interface ToastCardProps extends ToastConfigParams<unknown> {
  icon: IconName;
  iconColor: string;
}

function ToastCard({text1, text2, isVisible, icon, iconColor}: ToastCardProps) {
  const styles = useStyles(createStyles);
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.margin}>
      <View accessible role="alert" aria-live="polite" style={styles.card}>
        <Icon name={icon} colorValue={iconColor} />
        <Column flex={1}>
          <AppText variant="control" color="onPrimary">
            {text1}
          </AppText>
          {text2 ? (
            <AppText variant="secondary" color="onPrimarySecondary">
              {text2}
            </AppText>
          ) : null}
        </Column>
      </View>
    </View>
  );
}

// A toast is dark in both themes, so its icons use the dark theme's colours.
const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} icon="check-circle" iconColor={DARK_COLORS.success} />,
  info: params => <ToastCard {...params} icon="information" iconColor={DARK_COLORS.primaryText} />,
  error: params => <ToastCard {...params} icon="alert-circle" iconColor={DARK_COLORS.danger} />,
};

/** A `Modal` covers the root host, so each sheet has its own. The last one mounted is used. */
export function ToastHost({isInSheet = false}: {isInSheet?: boolean}) {
  const insets = useSafeAreaInsets();
  useEffect(() => (isInSheet ? replayToast : forgetToast), [isInSheet]);
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 6} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // A toast covers the header, whose buttons must keep working.
    margin: {width: '100%', maxWidth: 480, paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'none'},
    card: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADII.field,
      backgroundColor: colors.inverse,
      boxShadow: SHADOWS.floating,
    },
  });
