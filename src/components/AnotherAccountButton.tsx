import {useTranslation} from 'react-i18next';

import {useRuntime} from '../context/RuntimeContext';
import {useAction} from '../hooks/useAction';
import {Button} from './Button';

/** Signs out from the screens that come before a store is open. */
export function AnotherAccountButton() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {runAction, isBusy} = useAction();
  return (
    <Button
      variant="text"
      size="small"
      label={t('common.startup.useAnotherAccount')}
      isBusy={isBusy}
      onPress={() => runAction(() => runtime.signOut())}
    />
  );
}
