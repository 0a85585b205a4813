import {createInstance, type i18n} from 'i18next';

import {type InterfaceLanguage, RESOURCES} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof RESOURCES)['en'];
  }
}

export type LanguagePreference = 'system' | InterfaceLanguage;

/** Resolves `system` to the first of the phone's `languageTags` that the app has, or to English. */
export function resolveLanguage(
  preference: LanguagePreference,
  languageTags: string[],
): InterfaceLanguage {
  if (preference !== 'system') {
    return preference;
  }
  const tag = languageTags.find(candidate => /^(en|zh)\b/.test(candidate));
  return tag?.startsWith('zh') ? 'zh' : 'en';
}

export function createI18n(language: InterfaceLanguage): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
}
