import {useTranslation} from 'react-i18next';

import {useTextRules} from '../../components';
import {toNameKey} from '../../models/text';

/** Returns a name rule that refuses the names of the `records` other than `ownId`. */
export function useUniqueNameRule(records: {id: string; name: string}[], ownId: string) {
  const {t} = useTranslation();
  const usedKeys = records.filter(({id}) => id !== ownId).map(({name}) => toNameKey(name));
  return useTextRules()
    .name()
    .refine(name => !usedKeys.includes(toNameKey(name)), t('staff.duplicateName'));
}
