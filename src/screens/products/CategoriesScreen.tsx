import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  GroupItem,
  IconButton,
  ListRow,
  Row,
  Screen,
  StackHeader,
} from '../../components';
import {reorderCategories} from '../../features/catalog/categoryThunks';
import {selectCategories, selectProductCountByCategoryId} from '../../features/catalog/selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import type {Category} from '../../models/types';
import {SCREEN_MARGIN} from '../../theme';
import {CategorySheet} from './components/CategorySheet';

export function CategoriesScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const categories = useAppSelector(selectCategories);
  const productCountById = useAppSelector(selectProductCountByCategoryId);
  const [sheet, setSheet] = useState<{category?: Category}>();
  const isEmpty = categories.length === 0;

  function moveCategory(categoryId: string, targetIndex: number) {
    const ids = categories.map(({id}) => id).filter(id => id !== categoryId);
    ids.splice(targetIndex, 0, categoryId);
    void runAction(() => dispatch(reorderCategories(ids)));
  }

  function renderCategory({item: category, index}: {item: Category; index: number}) {
    const {id, name} = category;
    const isLast = index === categories.length - 1;
    return (
      <GroupItem isFirst={index === 0} isLast={isLast}>
        <Row gap={4} style={styles.row}>
          <ListRow
            title={name}
            subtitle={t('products.productCount', {count: productCountById[id] ?? 0})}
            hasChevron={false}
            onPress={() => setSheet({category})}
            style={styles.name}
          />
          <IconButton
            icon="arrow-up"
            label={t('products.categories.moveUp', {name})}
            isDisabled={index === 0}
            onPress={() => moveCategory(id, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('products.categories.moveDown', {name})}
            isDisabled={isLast}
            onPress={() => moveCategory(id, index + 1)}
          />
        </Row>
      </GroupItem>
    );
  }

  return (
    <Screen
      isScrollable={isEmpty}
      header={<StackHeader title={t('products.categories.title')} />}
      footer={
        <Button icon="plus" label={t('products.categories.add')} onPress={() => setSheet({})} />
      }>
      {isEmpty ? (
        <EmptyState
          icon="shape-outline"
          title={t('products.categories.emptyTitle')}
          message={t('products.categories.emptyMessage')}
        />
      ) : (
        <FlashList
          data={categories}
          keyExtractor={category => category.id}
          renderItem={renderCategory}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <AppText variant="secondary" style={styles.hint}>
              {t('products.categories.hint')}
            </AppText>
          }
        />
      )}
      {sheet && <CategorySheet category={sheet.category} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
  hint: {paddingBottom: 12},
  row: {paddingRight: 12},
  name: {flex: 1},
});
