import {useTranslation} from 'react-i18next';

import {AwningIllustration, Column, Screen} from '../../components';

export function LaunchScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <Column
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        flex={1}
        align="center"
        justify="center">
        <AwningIllustration width={160} />
      </Column>
    </Screen>
  );
}
