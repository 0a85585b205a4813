import {useTranslation} from 'react-i18next';

import type {InterfaceLanguage} from './resources';

export function useInterfaceLanguage(): InterfaceLanguage {
  return useTranslation().i18n.language === 'zh' ? 'zh' : 'en';
}
