import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../models/limits';
import {cleanName, cleanNote, countCharacters} from '../../models/text';

/** Returns zod schemas with translated messages. Each one outputs the cleaned text. */
export function useTextRules() {
  const {t} = useTranslation();
  return useMemo(() => {
    const createRule = (cleanText: (text: string) => string, maximum: number) =>
      z
        .string()
        .overwrite(cleanText)
        .refine(text => countCharacters(text) <= maximum, t('errors.field.tooLong', {maximum}));

    return {
      name: (maxLength = MAX_NAME_LENGTH) =>
        createRule(cleanName, maxLength).min(1, t('errors.field.nameRequired')),
      optionalName: () => createRule(cleanName, MAX_NAME_LENGTH),
      note: () => createRule(cleanNote, MAX_NOTE_LENGTH),
    };
  }, [t]);
}
