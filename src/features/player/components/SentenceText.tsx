import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TappableSentence} from '@features/lookup';
import {SentenceTranslation} from '@features/translation';
import {Icon, Text, type TextVariant, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Mark, TimedSentence} from '@core/corpus';
import {useSetting} from '@core/services';

import {usePlayerContext} from '../logic/playerContext';
import {useMarks} from '../logic/queries';

interface Props {
  sentence: TimedSentence;
  variant: TextVariant;
  isCentered?: boolean;
}

/** A Sentence with its marks and translation. In blind listening, a tap reveals it. */
export function SentenceText({sentence, variant, isCentered = false}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('player');
  const {sourceId, isTextHidden, saveSentence} = usePlayerContext();
  const showsTranslation = useSetting('showsTranslation');
  const marks = useMarks(sourceId, sentence);
  // An id and not a flag, because a list reuses the component for other Sentences.
  const [revealedId, setRevealedId] = useState<string | null>(null);
  if (!isTextHidden && revealedId !== null) {
    setRevealedId(null);
  }

  if (isTextHidden && revealedId !== sentence.id) {
    return (
      <Touchable
        accessibilityRole="button"
        testID="hidden-sentence"
        style={tw`-my-2 min-h-12 flex-row items-center gap-2`}
        onPress={() => setRevealedId(sentence.id)}
      >
        <Icon icon={EyeOff} size={16} color="text-muted" />
        <Text color="text-secondary">{t('revealSentence')}</Text>
      </Touchable>
    );
  }
  const listSpans = (state: Mark['state']) =>
    marks.flatMap(mark => (mark.state === state ? mark.spans : []));
  return (
    <>
      <TappableSentence
        text={sentence.text}
        sentenceId={sentence.id}
        variant={variant}
        isCentered={isCentered}
        highlightedSpans={listSpans('saved')}
        underlinedSpans={listSpans('suggested')}
        longPressAction={{
          label: t('saveSentence'),
          onPress: () => saveSentence(sentence),
        }}
      />
      {showsTranslation && (
        <SentenceTranslation sentence={sentence} isCentered={isCentered} />
      )}
    </>
  );
}
