export {
  createI18n,
  type LanguagePreference,
  resolveLanguage,
} from './createI18n';
export {useInterfaceLanguage} from './useInterfaceLanguage';
