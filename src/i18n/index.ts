import {createInstance, type i18n} from 'i18next';

import type {Language} from '../models/types';
import {en} from './en';
import {id} from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Returns the supported language of a BCP 47 tag. Older Android reports Indonesian as `in`. */
export function toLanguage(locale: string): Language {
  return /^(id|in)\b/.test(locale) ? 'id' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, id: {translation: id}},
    initAsync: false,
    // React renders text as text. The receipt's HTML escapes its own values.
    interpolation: {escapeValue: false},
  });
  return instance;
}
