import {useMutation} from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '@ui/components';
import {useServices, useSetting} from '@core/services';

import {usePlayerContext} from '../logic/playerContext';

export function TranslationButton() {
  const {t} = useTranslation('player');
  const {settings} = useServices();
  const {sentences} = usePlayerContext();
  const isOn = useSetting('showsTranslation');
  const {mutate: updateSettings} = useMutation({mutationFn: settings.update});

  if (sentences.length === 0) {
    return null;
  }
  return (
    <RoundButton
      icon={Languages}
      tone={isOn ? 'accent' : 'plain'}
      label={t(isOn ? 'hideTranslation' : 'showTranslation')}
      onPress={() => updateSettings({showsTranslation: !isOn})}
    />
  );
}
