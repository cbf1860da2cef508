import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  ListRow,
  OfflineBanner,
  RowGroup,
  Screen,
  StackHeader,
  TextField,
} from '../../components';
import {useRuntime} from '../../context/RuntimeContext';
import {selectRejections} from '../../features/outbox/selectors';
import {selectStore} from '../../features/settings/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {translateError} from '../../i18n/translateError';
import {toNameKey} from '../../models/text';

const CONSEQUENCES = [
  {name: 'now', icon: 'logout', tone: 'warning'},
  {name: 'grace', icon: 'backup-restore', tone: 'success'},
  {name: 'purge', icon: 'delete-forever-outline', tone: 'danger'},
] as const;

export function AccountDeletionScreen() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {runAction, isBusy} = useAction();
  const storeName = useAppSelector(state => selectStore(state).name);
  const rejectedCount = useAppSelector(state => selectRejections(state).length);
  const [typedName, setTypedName] = useState('');
  const [failureMessage, setFailureMessage] = useState<string>();

  function deleteAccount() {
    setFailureMessage(undefined);
    void runAction(
      () => runtime.deleteAccount(storeName),
      error => setFailureMessage(translateError(t, error)),
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={
        <>
          {failureMessage ? <Banner tone="danger" message={failureMessage} /> : null}
          <Button
            variant="danger"
            label={t('account.deletion.submit')}
            isDisabled={toNameKey(typedName) !== toNameKey(storeName)}
            isBusy={isBusy}
            onPress={deleteAccount}
          />
        </>
      }>
      <OfflineBanner />
      <RowGroup>
        {CONSEQUENCES.map(({name, icon, tone}) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account.deletion.${name}.title`)}
            subtitle={
              <AppText variant="secondary">{t(`account.deletion.${name}.message`)}</AppText>
            }
          />
        ))}
      </RowGroup>
      {rejectedCount > 0 && (
        <Banner message={t('account.deletion.rejectedRows', {count: rejectedCount})} />
      )}
      <AppText>{t('account.deletion.instruction', {name: storeName})}</AppText>
      <TextField
        label={t('storeSetup.storeName')}
        value={typedName}
        autoCorrect={false}
        onChangeText={setTypedName}
      />
    </Screen>
  );
}
