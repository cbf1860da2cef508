import {useTranslation} from 'react-i18next';

import type {Language} from '../models/types';
import {toLanguage} from '.';

export function useLanguage(): Language {
  return toLanguage(useTranslation().i18n.language);
}
