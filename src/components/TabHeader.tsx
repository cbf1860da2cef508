import {DrawerActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {selectActingEmployee} from '../features/staff/selectors';
import {useAppSelector} from '../hooks/redux';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {Avatar} from './Avatar';
import {Header, type HeaderProps} from './Header';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

interface TabHeaderProps extends Pick<HeaderProps, 'title' | 'subtitle' | 'actions'> {
  hasAvatar?: boolean;
}

export function TabHeader({actions, hasAvatar = true, ...headerProps}: TabHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {navigate} = useAppNavigation();
  const employeeName = useAppSelector(state => selectActingEmployee(state)?.name ?? '');
  return (
    <Header
      {...headerProps}
      leading={
        <IconButton
          icon="menu"
          label={t('common.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
      actions={
        <>
          {actions}
          {hasAvatar && (
            <Touchable
              aria-label={t('common.switchEmployee')}
              aria-valuetext={employeeName}
              hitSlop={2}
              onPress={() => navigate('EmployeeSwitch')}>
              <Avatar name={employeeName} />
            </Touchable>
          )}
        </>
      }
    />
  );
}
