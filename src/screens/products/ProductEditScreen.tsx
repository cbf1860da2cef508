import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Banner,
  Button,
  FormSwitchRow,
  FormTextField,
  IconButton,
  Row,
  RowGroup,
  Screen,
  showToast,
  StackHeader,
  useUnsavedChangesGuard,
} from '../../components';
import {useAction} from '../../hooks/useAction';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {AppearanceField} from './components/AppearanceField';
import {CategoryField} from './components/CategoryField';
import {DeleteProductSheet} from './components/DeleteProductSheet';
import {ModifierGroupsSection} from './components/ModifierGroupsSection';
import {PriceFields} from './components/PriceFields';
import {StockSection} from './components/StockSection';
import {UnitField} from './components/UnitField';
import {VariantsSection} from './components/VariantsSection';
import {useProductForm} from './useProductForm';

export function ProductEditScreen() {
  const {t} = useTranslation();
  const {goBack} = useAppNavigation();
  const {runAction, isBusy} = useAction();
  const params = useRouteParams<'ProductEdit'>();
  const {form, id, storedProduct, saveProduct, startNextProduct} = useProductForm(params);
  const {guardSheet, allowLeaving} = useUnsavedChangesGuard(form.formState.isDirty);
  const [deletionState, setDeletionState] = useState<'none' | 'confirming' | 'done'>('none');
  const isEditing = params?.productId !== undefined && !params.isCopy;

  function leaveScreen() {
    allowLeaving();
    goBack();
  }

  function submitProduct(onSaved: () => void) {
    void runAction(async () => {
      let isSaved = false;
      await form.handleSubmit(
        async values => {
          await saveProduct(values);
          showToast('success', t('products.form.saved', {name: values.name}));
          isSaved = true;
        },
        // A variant's row cannot take the focus, and may be out of view.
        errors => errors.variants && showToast('error', t('products.form.checkVariants')),
      )();
      // `handleSubmit` sets the form's state when it ends, which would outlast an earlier reset.
      if (isSaved) {
        onSaved();
      }
    });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(isEditing ? 'products.form.editTitle' : 'products.form.newTitle')}
          actions={
            storedProduct && (
              <IconButton
                variant="dangerTinted"
                icon="trash-can-outline"
                label={t('products.deletion.action')}
                onPress={() => setDeletionState('confirming')}
              />
            )
          }
        />
      }
      footer={
        <Row gap={8} align="stretch">
          {!isEditing && (
            <Button
              flex={1}
              variant="tinted"
              label={t('products.form.saveAndAdd')}
              onPress={() => submitProduct(startNextProduct)}
              style={styles.longButton}
            />
          )}
          <Button
            flex={1}
            label={t('products.form.save')}
            isBusy={isBusy}
            onPress={() => submitProduct(leaveScreen)}
          />
        </Row>
      }>
      {isEditing && !storedProduct && deletionState === 'none' && (
        <Banner message={t('products.form.deletedElsewhere')} />
      )}
      <Row align="flex-start">
        <AppearanceField form={form} />
        <FormTextField
          control={form.control}
          name="name"
          flex={1}
          label={t('products.form.name')}
          placeholder={t('products.form.namePlaceholder')}
          autoFocus={!isEditing}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('price')}
        />
      </Row>
      <PriceFields form={form} />
      <Row align="flex-start">
        <CategoryField form={form} />
        <UnitField form={form} />
      </Row>
      <StockSection form={form} productId={id} storedProduct={storedProduct} />
      <VariantsSection form={form} />
      <ModifierGroupsSection form={form} />
      <RowGroup>
        <FormSwitchRow
          control={form.control}
          name="isSoldOut"
          title={t('products.soldOut')}
          subtitle={t('products.soldOutHint')}
        />
      </RowGroup>
      <DeleteProductSheet
        product={deletionState === 'confirming' ? storedProduct : undefined}
        onClose={() => setDeletionState('none')}
        onDeleted={() => {
          setDeletionState('done');
          leaveScreen();
        }}
      />
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  longButton: {paddingHorizontal: 4},
});
