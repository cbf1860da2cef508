import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {FormTextField, useTextRules} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {deleteCategory, saveCategories} from '../../../features/catalog/categoryThunks';
import {selectCategories} from '../../../features/catalog/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {isNameAvailable} from '../../../models/text';
import type {Category} from '../../../models/types';
import {FormSheet} from './FormSheet';

interface CategorySheetProps {
  /** Omit it to add a category. */
  category?: Category;
  onSaved?(categoryId: string): void;
  onClose(): void;
}

export function CategorySheet({category, onSaved, onClose}: CategorySheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {random} = useServices();
  const {runAction, isBusy} = useAction();
  const [id] = useState(() => category?.id ?? random.createUuid());
  const otherCategories = useAppSelector(selectCategories).filter(other => other.id !== id);
  const nameRule = useTextRules()
    .name()
    .refine(name => isNameAvailable(name, otherCategories), t('products.categories.duplicateName'));
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(z.object({name: nameRule})),
    defaultValues: {name: category?.name ?? ''},
  });

  const submitCategory = handleSubmit(({name}) =>
    runAction(async () => {
      await dispatch(saveCategories([{id, name}]));
      onSaved?.(id);
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t(category ? 'products.categories.edit' : 'products.categories.add')}
      submitLabel={t('common.save')}
      hasChanges={formState.isDirty}
      isBusy={isBusy}
      removal={
        category && {
          label: t('products.categories.remove'),
          title: t('products.categories.removeTitle', {name: category.name}),
          message: t('products.categories.removeMessage'),
          onConfirm: () => runAction(() => dispatch(deleteCategory(id)).then(onClose)),
        }
      }
      onSubmit={submitCategory}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        autoFocus
        autoCapitalize="words"
        label={t('products.categories.name')}
        placeholder={t('products.categories.namePlaceholder')}
        onSubmitEditing={() => submitCategory()}
      />
    </FormSheet>
  );
}
