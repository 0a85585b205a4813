import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useStore} from 'zustand';

import {Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {formatTimestamp, shiftInterval} from '@core/audio';
import type {TimedSentence} from '@core/corpus';

import {usePlayerContext} from '../logic/playerContext';
import {useRepeatRole} from '../logic/useRepeatRole';
import {SentenceText} from './SentenceText';

interface Props {
  sentence: TimedSentence;
  index: number;
  onFollowingChange(isFollowing: boolean): void;
}

export const TranscriptRow = memo(function Row({
  sentence,
  index,
  onFollowingChange,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('player');
  const {player, subtitleOffsetMs, saveSentence} = usePlayerContext();
  const interval = shiftInterval(sentence, subtitleOffsetMs);
  const isCurrent = useStore(
    player.listeningStore,
    state => state.sentenceIndex === index,
  );
  const repeatRole = useRepeatRole(index);
  const time = formatTimestamp(interval.startMs);

  function playSentence(): void {
    player.playSentence(index);
    onFollowingChange(true);
  }

  return (
    <Pressable
      accessible={false}
      testID={isCurrent ? 'current-sentence' : 'transcript-row'}
      style={tw.style(
        'mx-2 mb-1 flex-row rounded-md pr-3',
        repeatRole && 'bg-yellow-soft',
        isCurrent && 'bg-accent-soft',
      )}
      onPress={playSentence}
      onLongPress={() => saveSentence(sentence)}
    >
      <Touchable
        accessibilityRole="button"
        aria-label={t('playFrom', {time})}
        aria-selected={isCurrent}
        style={tw`min-h-12 min-w-13.5 pl-3 pr-2 pt-4`}
        onPress={playSentence}
      >
        <Text
          variant="caption"
          color={isCurrent ? 'primary' : 'text-secondary'}
          maxFontSizeMultiplier={1.2}
        >
          {time}
        </Text>
        {repeatRole && repeatRole !== 'inner' && (
          <Text variant="tag" maxFontSizeMultiplier={1.2}>
            {t(`repeat.captions.${repeatRole}`)}
          </Text>
        )}
      </Touchable>
      <View style={tw`flex-1 justify-center py-2.5`}>
        <SentenceText
          sentence={sentence}
          variant={isCurrent ? 'studyStrong' : 'study'}
        />
      </View>
    </Pressable>
  );
});
