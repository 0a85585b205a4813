import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {Icon, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {usePlayerContext} from '../logic/playerContext';
import {useTranscriptTranslation} from '../logic/useTranscriptTranslation';

/** Requests missing translations, and says why the current Sentence has none. */
export function TranscriptTranslation({showsStatus}: {showsStatus: boolean}) {
  const {tw} = useTheme();
  const {t} = useTranslation('translation');
  const {player, sentences} = usePlayerContext();
  const status = useTranscriptTranslation();
  // The next Sentence counts too, so that one gap in bilingual subtitles does not move the list.
  const isTranslated = useStore(player.listeningStore, ({sentenceIndex}) =>
    [sentenceIndex, sentenceIndex + 1].some(
      index => sentences[index]?.translation,
    ),
  );
  if (!showsStatus || isTranslated || status === 'idle') {
    return null;
  }
  return (
    <View
      role="status"
      style={tw`flex-row items-center justify-center gap-1.5 bg-surface-muted px-4 py-1.5`}
    >
      <Icon icon={Languages} size={14} color="text-secondary" />
      <Text
        variant="caption"
        color="text-secondary"
        maxFontSizeMultiplier={1.2}
        style={tw`shrink`}
      >
        {t(`transcript.${status}`)}
      </Text>
    </View>
  );
}
