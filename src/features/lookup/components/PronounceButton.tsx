import Volume2 from 'lucide-react-native/icons/volume-2';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {RoundButton} from '@ui/components';
import {useServices} from '@core/services';

import {usePronounce} from '../logic/pronunciation';

export function PronounceButton({text}: {text: string}) {
  const {t} = useTranslation('lookup');
  const {pronouncer} = useServices();
  const pronounce = usePronounce();
  const isSpeaking = useStore(
    pronouncer.store,
    ({speakingText}) => speakingText === text,
  );
  return (
    <RoundButton
      testID="pronounce-button"
      icon={Volume2}
      label={t('pronounce')}
      tone={isSpeaking ? 'primary' : 'accent'}
      onPress={() => pronounce(text)}
    />
  );
}
