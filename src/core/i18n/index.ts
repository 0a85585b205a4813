export {
  createI18n,
  type LanguagePreference,
  resolveLanguage,
} from './createI18n';
export type {InterfaceLanguage} from './resources';
export {useInterfaceLanguage} from './useInterfaceLanguage';
