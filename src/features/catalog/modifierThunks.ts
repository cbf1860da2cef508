import {assertInRange} from '../../models/actionError';
import {MAX_OPTIONS_PER_MODIFIER_GROUP} from '../../models/limits';
import {assertPrice} from '../../models/product';
import {requireName} from '../../models/text';
import type {ModifierGroup} from '../../models/types';
import {createUserAction, requireRecord} from '../records/userAction';
import type {AppThunk} from '../types';

export function saveModifierGroup(draft: Omit<ModifierGroup, 'updatedAt' | 'deletedAt'>): AppThunk {
  return createUserAction('canEditProducts', ({state, getUpdatedAt, submit}) => {
    assertInRange('modifierLimit', draft.options.length, 1, MAX_OPTIONS_PER_MODIFIER_GROUP);
    draft.options.forEach(option => assertPrice(option.price));
    const group = {
      ...draft,
      name: requireName(draft.name),
      options: draft.options.map(option => ({...option, name: requireName(option.name)})),
      updatedAt: getUpdatedAt(state.modifierGroups.byId[draft.id]),
    };
    return submit([{saveModifierGroup: group}], {modifierGroups: [group]});
  });
}

export function deleteModifierGroup(groupId: string): AppThunk {
  return createUserAction('canEditProducts', ({state, stamp, getUpdatedAt, submit}) => {
    const previous = requireRecord(state.modifierGroups.byId, groupId);
    const group = {...previous, updatedAt: getUpdatedAt(previous), deletedAt: stamp.at};
    return submit([{saveModifierGroup: group}], {modifierGroups: [group]});
  });
}
