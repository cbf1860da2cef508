import {useTranslation} from 'react-i18next';

import {
  AppText,
  Badge,
  Button,
  Card,
  EmptyState,
  Icon,
  Row,
  Column,
  Screen,
  StackHeader,
} from '../../components';
import {
  selectModifierGroups,
  selectProductCountByModifierGroupId,
} from '../../features/catalog/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useMoney} from '../../hooks/useMoney';
import type {ModifierGroup} from '../../models/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';

const MAX_SHOWN_OPTION_COUNT = 8;

function ModifierGroupCard({group}: {group: ModifierGroup}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatMoney} = useMoney();
  const productCount = useAppSelector(
    state => selectProductCountByModifierGroupId(state)[group.id] ?? 0,
  );
  const hiddenOptionCount = group.options.length - MAX_SHOWN_OPTION_COUNT;
  const rule = t(
    group.allowsMultiple ? 'products.modifiers.multiple' : 'products.modifiers.single',
  );

  return (
    <Card onPress={() => navigate('ModifierGroupEdit', {groupId: group.id})}>
      <Row>
        <Column flex={1} gap={2}>
          <AppText variant="section">{group.name}</AppText>
          <AppText variant="secondary">{`${rule} · ${t('products.productCount', {count: productCount})}`}</AppText>
        </Column>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Row>
      <Row isWrapping gap={6}>
        {group.options.slice(0, MAX_SHOWN_OPTION_COUNT).map(({id, name, price}) => (
          <Badge
            key={id}
            tone={price > 0 ? 'primary' : 'neutral'}
            label={price > 0 ? `${name} +${formatMoney(price)}` : name}
          />
        ))}
        {hiddenOptionCount > 0 && <Badge tone="neutral" label={`+${hiddenOptionCount}`} />}
      </Row>
    </Card>
  );
}

export function ModifierGroupsScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const groups = useAppSelector(selectModifierGroups);
  return (
    <Screen
      header={<StackHeader title={t('products.modifiers.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('products.modifiers.add')}
          onPress={() => navigate('ModifierGroupEdit')}
        />
      }>
      {groups.length === 0 && (
        <EmptyState
          icon="chili-mild-outline"
          title={t('products.modifiers.emptyTitle')}
          message={t('products.modifiers.emptyMessage')}
        />
      )}
      {groups.map(group => (
        <ModifierGroupCard key={group.id} group={group} />
      ))}
    </Screen>
  );
}
