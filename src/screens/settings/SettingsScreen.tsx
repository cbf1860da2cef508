import {useTranslation} from 'react-i18next';

import {ListRow, RowGroup, Screen, StackHeader, SyncIndicator} from '../../components';
import {useRuntime, useRuntimeSnapshot} from '../../context/RuntimeContext';
import {selectStore} from '../../features/settings/selectors';
import {useAppSelector, usePermission} from '../../hooks/redux';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {Preferences} from '../../storage/deviceStorage';
import {APP_VERSION} from './about.gen';
import {PreferenceRow} from './components/PreferenceRow';
import {SignOutRow} from './components/SignOutRow';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const runtime = useRuntime();
  const {preferences} = useRuntimeSnapshot();
  const isOwner = usePermission('isOwner');
  const storeName = useAppSelector(state => selectStore(state).name);
  const automaticOption = {value: undefined, label: t('settings.automatic')};

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      {isOwner && (
        <RowGroup>
          <ListRow
            icon="storefront-outline"
            title={t('settings.store.title')}
            subtitle={storeName}
            onPress={() => navigate('StoreSettings')}
          />
        </RowGroup>
      )}
      <RowGroup label={t('settings.thisPhone')}>
        <ListRow
          icon="printer-pos-outline"
          title={t('settings.printer')}
          onPress={() => navigate('PrinterSettings')}
        />
        <PreferenceRow<Preferences['language']>
          icon="translate"
          title={t('settings.language')}
          value={preferences.language}
          options={[
            automaticOption,
            {value: 'en', label: 'English'},
            {value: 'id', label: 'Bahasa Indonesia'},
          ]}
          onChange={language => runtime.setPreferences({language})}
        />
        <PreferenceRow<Preferences['theme']>
          icon="theme-light-dark"
          title={t('settings.theme')}
          value={preferences.theme}
          options={[
            automaticOption,
            {value: 'light', label: t('settings.light')},
            {value: 'dark', label: t('settings.dark')},
          ]}
          onChange={theme => runtime.setPreferences({theme})}
        />
        <ListRow
          icon="cloud-sync-outline"
          title={t('settings.sync.title')}
          subtitle={<SyncIndicator isShort />}
          onPress={() => navigate('SyncStatus')}
        />
      </RowGroup>
      {isOwner && (
        <RowGroup label={t('settings.account')}>
          <ListRow
            icon="cellphone-link"
            title={t('account.devices.title')}
            onPress={() => navigate('Devices')}
          />
          <SignOutRow />
          <ListRow
            icon="account-remove-outline"
            tone="danger"
            title={t('account.deletion.title')}
            onPress={() => navigate('AccountDeletion')}
          />
        </RowGroup>
      )}
      <RowGroup label={t('settings.about')}>
        <ListRow
          icon="information-outline"
          tone="neutral"
          title={t('settings.version')}
          value={APP_VERSION}
        />
        <ListRow
          icon="scale-balance"
          tone="neutral"
          title={t('settings.licenses.title')}
          onPress={() => navigate('Licenses')}
        />
      </RowGroup>
    </Screen>
  );
}
