import {requireName} from '../../models/text';
import type {Category} from '../../models/types';
import {createUserAction, requireRecord, type UserActionContext} from '../records/userAction';
import type {AppThunk} from '../types';
import {selectCategories} from './selectors';

function submitCategories(
  {state, getUpdatedAt, submit}: UserActionContext,
  drafts: Omit<Category, 'updatedAt'>[],
): Promise<void> {
  const categories = drafts.map(draft => ({
    ...draft,
    updatedAt: getUpdatedAt(state.categories.byId[draft.id]),
  }));
  return submit(
    categories.map(saveCategory => ({saveCategory})),
    {categories},
  );
}

/** Renames the categories that exist, and adds the others at the end. */
export function saveCategories(drafts: Pick<Category, 'id' | 'name'>[]): AppThunk {
  return createUserAction('canEditProducts', context => {
    const nextSort = (selectCategories(context.state).at(-1)?.sort ?? -1) + 1;
    const categories = drafts.map(({id, name}, index) => ({
      id,
      name: requireName(name),
      sort: context.state.categories.byId[id]?.sort ?? nextSort + index,
    }));
    return submitCategories(context, categories);
  });
}

export function reorderCategories(categoryIds: string[]): AppThunk {
  return createUserAction('canEditProducts', context => {
    const movedCategories = categoryIds.flatMap((id, sort) => {
      const category = context.state.categories.byId[id];
      return category && category.sort !== sort ? [{...category, sort}] : [];
    });
    return submitCategories(context, movedCategories);
  });
}

/** The category's products stay, and count as having no category. */
export function deleteCategory(categoryId: string): AppThunk {
  return createUserAction('canEditProducts', context => {
    const category = requireRecord(context.state.categories.byId, categoryId);
    return submitCategories(context, [{...category, deletedAt: context.stamp.at}]);
  });
}
