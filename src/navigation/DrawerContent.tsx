import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  AppText,
  Avatar,
  Column,
  GradientCard,
  IconButton,
  ListRow,
  Row,
  SyncIndicator,
  Touchable,
} from '../components';
import {selectStore} from '../features/settings/selectors';
import {selectActingEmployee, selectPositionsById} from '../features/staff/selectors';
import {useAppSelector} from '../hooks/redux';
import {MIN_TOUCH_SIZE} from '../theme';
import {DRAWER_ENTRIES, DRAWER_SUMMARIES} from './registry';
import type {RouteName} from './types';
import {useCanOpen} from './useCanOpen';

export function DrawerContent({navigation}: DrawerContentComponentProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const canOpen = useCanOpen();
  const isOpen = useDrawerStatus() === 'open';
  const store = useAppSelector(selectStore);
  const employee = useAppSelector(selectActingEmployee);
  const position = useAppSelector(selectPositionsById)[employee?.positionId ?? ''];
  const positionName = employee?.isOwner ? t('common.owner') : position?.name;

  function openRoute(name: RouteName) {
    navigation.closeDrawer();
    navigation.dispatch(CommonActions.navigate(name));
  }

  return (
    <View aria-hidden={!isOpen} style={[styles.drawer, {paddingBottom: insets.bottom}]}>
      {isOpen && <StatusBar barStyle="light-content" />}
      <GradientCard style={[styles.header, {paddingTop: insets.top + 16}]}>
        <Column gap={16}>
          <Row>
            <Avatar name={employee?.name ?? ''} size={52} tone="onPrimary" />
            <Column flex={1}>
              <AppText variant="section" color="onPrimary" numberOfLines={1}>
                {employee?.name}
              </AppText>
              <AppText variant="secondary" color="onPrimarySecondary" numberOfLines={2}>
                {[positionName, store.name].filter(Boolean).join(' · ')}
              </AppText>
            </Column>
            <IconButton
              variant="overlay"
              icon="account-switch-outline"
              label={t('common.switchEmployee')}
              onPress={() => openRoute('EmployeeSwitch')}
            />
          </Row>
          {DRAWER_SUMMARIES.map((Summary, index) => (
            <Summary key={index} onOpenRoute={openRoute} />
          ))}
        </Column>
      </GradientCard>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.entries}>
        {DRAWER_ENTRIES.filter(entry => canOpen(entry.route)).map(
          ({route, labelKey, icon, Badge}) => (
            <ListRow
              key={route}
              title={t(labelKey)}
              icon={icon}
              trailing={Badge && <Badge />}
              hasChevron={false}
              onPress={() => openRoute(route)}
              style={styles.entry}
            />
          ),
        )}
      </ScrollView>
      <Touchable onPress={() => openRoute('SyncStatus')} style={styles.syncLine}>
        <SyncIndicator />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {flex: 1},
  header: {borderRadius: 0},
  entries: {paddingVertical: 10},
  entry: {paddingHorizontal: 20, paddingVertical: 8},
  syncLine: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 20},
});
