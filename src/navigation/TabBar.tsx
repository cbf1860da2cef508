import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, Icon, Touchable} from '../components';
import {useStyles} from '../context/ThemeContext';
import {useLayout} from '../hooks/useLayout';
import {MAX_CONTENT_WIDTH, RADII, type Colors} from '../theme';
import {TABS} from './registry';
import {TAB_ICONS} from './tabs';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isNarrow} = useLayout();
  const selectedName = state.routes[state.index]?.name;
  const visibleTabs = TABS.filter(tab => state.routeNames.includes(tab.name));

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {visibleTabs.map(({name, Badge}) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primaryText' : 'textSecondary';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon
                  name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                  size={24}
                  color={color}
                />
                {Badge && (
                  <View style={styles.badge}>
                    <Badge />
                  </View>
                )}
              </View>
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={isNarrow ? 1.1 : 1.3}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tabs: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row'},
    tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 4},
    indicator: {
      width: 56,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    selectedIndicator: {backgroundColor: colors.primaryTint},
    badge: {position: 'absolute', top: -3, right: 2},
  });
