import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, Column, SelectField} from '../../../components';
import {selectCategories} from '../../../features/catalog/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {ProductForm} from '../useProductForm';
import {CategorySheet} from './CategorySheet';

export function CategoryField({form: {control}}: {form: ProductForm}) {
  const {t} = useTranslation();
  const categories = useAppSelector(selectCategories);
  const {value, onChange} = useController({control, name: 'categoryId'}).field;
  const [isAdding, setIsAdding] = useState(false);
  const options = [
    {value: '', label: t('products.form.noCategory')},
    ...categories.map(({id, name}) => ({value: id, label: name})),
  ];

  return (
    <Column flex={1}>
      <SelectField
        label={t('products.form.category')}
        options={options}
        value={categories.some(({id}) => id === value) ? value : ''}
        onChange={onChange}
      />
      <Button
        variant="text"
        size="small"
        icon="plus"
        label={t('products.categories.add')}
        onPress={() => setIsAdding(true)}
        style={styles.addButton}
      />
      {isAdding && <CategorySheet onSaved={onChange} onClose={() => setIsAdding(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  addButton: {alignSelf: 'flex-start', marginBottom: -8},
});
