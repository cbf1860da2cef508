import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  AppText,
  Badge,
  Button,
  ConfirmSheet,
  ErrorState,
  ListRow,
  OfflineBanner,
  OfflineState,
  RowGroup,
  Screen,
  showToast,
  RowListSkeleton,
  StackHeader,
} from '../../components';
import {useListDevicesQuery} from '../../features/account/devicesQuery';
import {signOutDevice} from '../../features/account/thunks';
import {selectAccount} from '../../features/session/selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {isOfflineError} from '../../i18n/translateError';
import {useDateFormat} from '../../i18n/useDateFormat';
import type {Schemas} from '../../models/types';

type Device = Schemas['Device'];

export function DevicesScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const {formatDateTime} = useDateFormat();
  const {deviceId} = useAppSelector(selectAccount);
  const {data: devices, error, isFetching, refetch} = useListDevicesQuery();
  const [selectedDevice, setSelectedDevice] = useState<Device>();
  const getTitle = ({letter, name}: Device) =>
    `${name || t('account.devices.unnamed')} (${letter})`;

  async function signOutSelected(device: Device) {
    await dispatch(signOutDevice(device.id));
    await refetch();
    setSelectedDevice(undefined);
    showToast('success', t('account.devices.signedOut', {name: getTitle(device)}));
  }

  function renderDevice(device: Device) {
    const title = getTitle(device);
    return device.id === deviceId ? (
      <ListRow
        key={device.id}
        icon="cellphone-check"
        tone="success"
        title={title}
        subtitle={t('account.devices.signedInAt', {time: formatDateTime(device.signedInAt)})}
        trailing={<Badge tone="success" label={t('account.devices.current')} />}
      />
    ) : (
      <ListRow
        key={device.id}
        icon="cellphone"
        title={title}
        subtitle={t('account.devices.lastSeenAt', {time: formatDateTime(device.lastSeenAt)})}
        trailing={
          <Button
            variant="dangerText"
            size="small"
            label={t('settings.signOut.title')}
            aria-label={t('account.devices.signOutLabel', {name: title})}
            onPress={() => setSelectedDevice(device)}
          />
        }
      />
    );
  }

  function renderContent() {
    if (error && !isFetching) {
      const FailureState = isOfflineError(error) ? OfflineState : ErrorState;
      return <FailureState onRetry={refetch} />;
    }
    if (!devices) {
      return <RowListSkeleton rowCount={2} />;
    }
    return (
      <>
        <OfflineBanner />
        <RowGroup>{devices.map(renderDevice)}</RowGroup>
        <AppText variant="secondary">{t('account.devices.hint')}</AppText>
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={t('account.devices.title')} />}>
      {renderContent()}
      {selectedDevice && (
        <ConfirmSheet
          isOpen
          title={t('account.devices.confirmTitle', {name: getTitle(selectedDevice)})}
          message={t('account.devices.confirmMessage')}
          confirmLabel={t('settings.signOut.title')}
          onConfirm={() => runAction(() => signOutSelected(selectedDevice))}
          onClose={() => setSelectedDevice(undefined)}
        />
      )}
    </Screen>
  );
}
