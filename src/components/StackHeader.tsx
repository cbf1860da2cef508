import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Header, type HeaderProps} from './Header';
import {IconButton} from './IconButton';

interface StackHeaderProps extends Pick<HeaderProps, 'title' | 'subtitle' | 'actions'> {
  onBack?(): void;
}

export function StackHeader({onBack, ...headerProps}: StackHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      {...headerProps}
      titleVariant="section"
      leading={
        (onBack || navigation.canGoBack()) && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )
      }
    />
  );
}
