import {useTranslation} from 'react-i18next';

import {useMoney} from '../../hooks/useMoney';
import type {ImportProblem} from '../../models/menuImport/types';

/** Returns a function that says what is wrong with a row or file, and how to fix it. */
export function useProblemText(): (problem: ImportProblem) => string {
  const {t} = useTranslation();
  const {moneyFormat} = useMoney();
  return ({code, field, value = ''}) =>
    // A newer server can send a code that this version has no text for.
    t(`menuImport.problems.${code}`, t('menuImport.unknownProblem'), {
      field: t(`menuImport.fields.${field ?? 'name'}`),
      value,
      currency: moneyFormat.currency,
    });
}
