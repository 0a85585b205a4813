import Globe from 'lucide-react-native/icons/globe';
import Palette from 'lucide-react-native/icons/palette';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '@ui/components';
import {useSetting} from '@core/services';

import {useUpdateDeviceSettings} from '../logic/mutations';
import {ChoiceRow} from './ChoiceRow';

const LANGUAGES = ['system', 'zh', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceGroup() {
  const {t} = useTranslation('settings');
  const selectedLanguage = useSetting('interfaceLanguage');
  const selectedTheme = useSetting('theme');
  const {mutate: updateSettings} = useUpdateDeviceSettings();
  return (
    <ListGroup>
      <ChoiceRow
        label={t('interfaceLanguage.label')}
        icon={Globe}
        tone="neutral"
        values={LANGUAGES}
        selectedValue={selectedLanguage}
        getLabel={language => t(`interfaceLanguage.${language}`)}
        onSelect={interfaceLanguage => updateSettings({interfaceLanguage})}
      />
      <ChoiceRow
        label={t('theme.label')}
        icon={Palette}
        tone="neutral"
        values={THEMES}
        selectedValue={selectedTheme}
        getLabel={theme => t(`theme.${theme}`)}
        onSelect={theme => updateSettings({theme})}
      />
    </ListGroup>
  );
}
