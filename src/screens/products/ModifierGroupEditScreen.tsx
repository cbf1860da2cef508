import {useState} from 'react';
import {useController, useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  Column,
  ConfirmSheet,
  FormAmountField,
  FormTextField,
  IconButton,
  OptionTile,
  Row,
  Screen,
  SectionLabel,
  showToast,
  StackHeader,
  useUnsavedChangesGuard,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {deleteModifierGroup, saveModifierGroup} from '../../features/catalog/modifierThunks';
import {selectModifierGroupsById} from '../../features/catalog/selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {MAX_OPTIONS_PER_MODIFIER_GROUP} from '../../models/limits';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {useModifierGroupForm} from './useModifierGroupForm';

export function ModifierGroupEditScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {random} = useServices();
  const {goBack} = useAppNavigation();
  const {runAction, isBusy} = useAction();
  const params = useRouteParams<'ModifierGroupEdit'>();
  const groupId = params?.groupId;
  const group = useAppSelector(state => selectModifierGroupsById(state)[groupId ?? '']);
  const {
    form: {control, handleSubmit, formState},
    createBlankOption,
  } = useModifierGroupForm(group);
  const options = useFieldArray({control, name: 'options', keyName: 'key'});
  const {field: allowsMultiple} = useController({control, name: 'allowsMultiple'});
  const {guardSheet, allowLeaving} = useUnsavedChangesGuard(formState.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);
  // A deletion is final, so a group that another phone deleted meanwhile needs a new id.
  const [newGroupId] = useState(() => params?.newGroupId ?? random.createUuid());

  function leaveScreen() {
    allowLeaving();
    goBack();
  }

  const submitGroup = handleSubmit(values =>
    runAction(async () => {
      await dispatch(saveModifierGroup({...values, id: group?.id ?? newGroupId}));
      showToast('success', t('products.form.saved', {name: values.name}));
      leaveScreen();
    }),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t(groupId ? 'products.modifiers.editTitle' : 'products.modifiers.newTitle')}
          actions={
            group && (
              <IconButton
                variant="dangerTinted"
                icon="trash-can-outline"
                label={t('products.modifiers.delete')}
                onPress={() => setIsDeleting(true)}
              />
            )
          }
        />
      }
      footer={
        <Button label={t('products.modifiers.save')} isBusy={isBusy} onPress={submitGroup} />
      }>
      <FormTextField
        control={control}
        name="name"
        autoFocus={!groupId}
        autoCapitalize="words"
        label={t('products.modifiers.name')}
        placeholder={t('products.modifiers.namePlaceholder')}
      />
      <Row gap={8}>
        <OptionTile
          icon="radiobox-marked"
          label={t('products.modifiers.single')}
          caption={t('products.modifiers.singleExample')}
          isSelected={!allowsMultiple.value}
          onPress={() => allowsMultiple.onChange(false)}
        />
        <OptionTile
          icon="checkbox-multiple-marked-outline"
          label={t('products.modifiers.multiple')}
          caption={t('products.modifiers.multipleExample')}
          isSelected={allowsMultiple.value}
          onPress={() => allowsMultiple.onChange(true)}
        />
      </Row>
      <View>
        <SectionLabel label={t('products.modifiers.options')} />
        <Column gap={8}>
          {options.fields.map(({key}, index) => (
            <Row key={key} gap={8} align="flex-start">
              <FormTextField
                control={control}
                name={`options.${index}.name`}
                flex={1.2}
                isLabelHidden
                label={t('products.modifiers.optionName', {number: index + 1})}
                placeholder={t('products.modifiers.optionPlaceholder')}
              />
              <FormAmountField
                control={control}
                name={`options.${index}.price`}
                flex={1}
                isLabelHidden
                label={t('products.modifiers.optionPrice', {number: index + 1})}
                placeholder="0"
              />
              <View style={styles.removeButton}>
                <IconButton
                  icon="close"
                  label={t('products.modifiers.removeOption', {number: index + 1})}
                  isDisabled={options.fields.length === 1}
                  onPress={() => options.remove(index)}
                />
              </View>
            </Row>
          ))}
          <Button
            variant="tinted"
            size="small"
            icon="plus"
            label={t('products.modifiers.addOption')}
            onPress={() =>
              options.fields.length < MAX_OPTIONS_PER_MODIFIER_GROUP
                ? options.append(createBlankOption(), {
                    focusName: `options.${options.fields.length}.name`,
                  })
                : showToast('error', t('errors.action.modifierLimit'))
            }
          />
        </Column>
      </View>
      {group && (
        <ConfirmSheet
          isOpen={isDeleting}
          title={t('products.deletion.title', {name: group.name})}
          message={t('products.modifiers.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            runAction(() => dispatch(deleteModifierGroup(group.id)).then(leaveScreen))
          }
          onClose={() => setIsDeleting(false)}
        />
      )}
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  removeButton: {paddingTop: 4},
});
