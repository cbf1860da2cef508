import {useEffect, useEffectEvent, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Chip, Row, showToast} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {selectModifierGroups} from '../../../features/catalog/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {MAX_MODIFIER_GROUPS_PER_PRODUCT} from '../../../models/limits';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {ProductForm} from '../useProductForm';
import {SectionCard} from './SectionCard';

export function ModifierGroupsSection({form: {control}}: {form: ProductForm}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {random} = useServices();
  const groups = useAppSelector(selectModifierGroups);
  const {value: selectedIds, onChange} = useController({control, name: 'modifierGroupIds'}).field;

  const [newGroupId, setNewGroupId] = useState('');
  const isNewGroupSaved = groups.some(group => group.id === newGroupId);

  function toggleGroup(groupId: string) {
    if (selectedIds.includes(groupId)) {
      onChange(selectedIds.filter(id => id !== groupId));
    } else if (selectedIds.length < MAX_MODIFIER_GROUPS_PER_PRODUCT) {
      onChange([...selectedIds, groupId]);
    } else {
      showToast('error', t('errors.action.modifierLimit'));
    }
  }

  function addGroup() {
    const groupId = random.createUuid();
    setNewGroupId(groupId);
    navigate('ModifierGroupEdit', {newGroupId: groupId});
  }

  const selectNewGroup = useEffectEvent(() => toggleGroup(newGroupId));
  useEffect(() => {
    if (isNewGroupSaved) {
      selectNewGroup();
    }
  }, [isNewGroupSaved]);

  return (
    <SectionCard
      title={t('products.modifiers.title')}
      addLabel={t('products.modifiers.newTitle')}
      onAdd={addGroup}
      hint={groups.length === 0 ? t('products.modifiers.formHint') : undefined}>
      <Row isWrapping gap={8} style={styles.chips}>
        {groups.map(({id, name}) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              variant="option"
              icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              label={name}
              isSelected={isSelected}
              onPress={() => toggleGroup(id)}
            />
          );
        })}
      </Row>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chips: {paddingBottom: 12},
});
