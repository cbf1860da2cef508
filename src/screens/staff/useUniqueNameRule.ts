import {useTranslation} from 'react-i18next';

import {useTextRules} from '../../components';
import {isNameAvailable} from '../../models/text';

/** Returns a name rule that refuses the names of the `records` other than `ownId`. */
export function useUniqueNameRule(records: {id: string; name: string}[], ownId: string) {
  const {t} = useTranslation();
  const others = records.filter(({id}) => id !== ownId);
  return useTextRules()
    .name()
    .refine(name => isNameAvailable(name, others), t('staff.duplicateName'));
}
