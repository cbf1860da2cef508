import {useTranslation} from 'react-i18next';

import {ListRow, RowGroup, Sheet} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../navigation/useCanOpen';

const ENTRIES = [
  {
    route: 'Categories',
    icon: 'shape-outline',
    titleKey: 'products.categories.title',
    hintKey: 'products.list.categoriesHint',
  },
  {
    route: 'ModifierGroups',
    icon: 'chili-mild-outline',
    titleKey: 'products.modifiers.title',
    hintKey: 'products.list.modifiersHint',
  },
  {
    route: 'MenuImport',
    icon: 'file-import-outline',
    titleKey: 'products.list.importMenu',
    hintKey: 'products.list.importHint',
  },
] as const;

export function ManageMenuSheet({isOpen, onClose}: {isOpen: boolean; onClose(): void}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canOpen = useCanOpen();
  return (
    <Sheet isOpen={isOpen} title={t('products.list.manage')} onClose={onClose}>
      <RowGroup>
        {ENTRIES.filter(({route}) => canOpen(route)).map(({route, icon, titleKey, hintKey}) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(titleKey)}
            subtitle={t(hintKey)}
            onPress={() => {
              onClose();
              navigate(route);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
