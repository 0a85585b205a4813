import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useStore} from 'zustand';

import {TappableSentence} from '@features/lookup';
import {Button, Input, Tag, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {compareAnswer} from '@core/answers';
import {splitIntoSegments, type TimedSentence} from '@core/corpus';

import {usePlayerContext} from '../logic/playerContext';

const MAX_ANSWER_LENGTH = 2000;
const EMPTY_ATTEMPT = {answer: '', isChecked: false};

type Attempt = typeof EMPTY_ATTEMPT;

function DictationResult({
  sentence,
  answer,
}: {
  sentence: TimedSentence;
  answer: string;
}) {
  const {tw} = useTheme();
  const {t} = useTranslation('player', {keyPrefix: 'dictation'});
  const {isCorrect, missedSpans, extraSpans, ...counts} = compareAnswer(
    sentence.text,
    answer,
  );
  return (
    <View
      testID="dictation-result"
      style={tw`gap-2 rounded-lg border border-divider bg-surface p-4`}
    >
      <View role="status" style={tw`flex-row`}>
        <Tag
          tone={isCorrect ? 'accent' : 'yellow'}
          label={isCorrect ? t('correct') : t('score', counts)}
        />
      </View>
      <TappableSentence
        text={sentence.text}
        sentenceId={sentence.id}
        highlightedSpans={missedSpans}
      />
      {Boolean(sentence.translation) && (
        <Text variant="caption" color="text-secondary">
          {sentence.translation}
        </Text>
      )}
      {!isCorrect && answer.trim() !== '' && (
        <View style={tw`border-t border-divider pt-2`}>
          <Text variant="captionStrong" color="text-muted">
            {t('yourAnswer')}
          </Text>
          <Text variant="study">
            {splitIntoSegments(answer, extraSpans).map(
              ({text, charStart, isMarked}) => (
                <Text
                  key={charStart}
                  variant="study"
                  color={isMarked ? 'coral-text' : 'text-secondary'}
                  style={isMarked && tw`line-through`}
                >
                  {text}
                </Text>
              ),
            )}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Replaces the transcript: the learner types the current Sentence and sees the differences. */
export function Dictation() {
  const {tw} = useTheme();
  const {t} = useTranslation('player', {keyPrefix: 'dictation'});
  const {player, sentences} = usePlayerContext();
  const index = useStore(player.listeningStore, state =>
    Math.max(state.sentenceIndex, 0),
  );
  const [attempts, setAttempts] = useState<Record<number, Attempt>>({});
  const sentence = sentences[index];
  const {answer, isChecked} = attempts[index] ?? EMPTY_ATTEMPT;
  const isLast = index === sentences.length - 1;
  const setAttempt = (attempt: Attempt) =>
    setAttempts({...attempts, [index]: attempt});
  const checkAnswer = () => setAttempt({answer, isChecked: true});
  const endDictation = () => player.setModes({isDictating: false});

  function replaySentence(): void {
    if (isChecked) {
      setAttempt(EMPTY_ATTEMPT);
    }
    player.playSentence(index);
  }

  return (
    <ScrollView
      testID="dictation"
      keyboardShouldPersistTaps="handled"
      style={tw`flex-1`}
      contentContainerStyle={tw`gap-2 px-4 pb-4`}
    >
      <View style={tw`-mb-1 -mr-3 flex-row items-center`}>
        <Text role="heading" variant="subheading" style={tw`flex-1`}>
          {t('progress', {number: index + 1, total: sentences.length})}
        </Text>
        <Button variant="text" label={t('end')} onPress={endDictation} />
      </View>
      {isChecked && sentence ? (
        <DictationResult sentence={sentence} answer={answer} />
      ) : (
        <Input
          autoFocus
          multiline
          isLabelHidden
          label={t('prompt')}
          value={answer}
          maxLength={MAX_ANSWER_LENGTH}
          autoCorrect={false}
          spellCheck={false}
          autoComplete="off"
          keyboardType="ascii-capable"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={tw`min-h-20 font-study`}
          containerStyle={tw`grow-0`}
          onChangeText={text => setAttempt({answer: text, isChecked: false})}
          onSubmitEditing={checkAnswer}
        />
      )}
      <View style={tw`mt-1 flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          label={t(isChecked ? 'tryAgain' : 'replay')}
          style={tw`grow`}
          onPress={replaySentence}
        />
        {isChecked ? (
          <Button
            label={t(isLast ? 'finish' : 'next')}
            style={tw`grow`}
            onPress={
              isLast ? endDictation : () => player.playSentence(index + 1)
            }
          />
        ) : (
          <Button
            label={t(answer.trim() ? 'check' : 'reveal')}
            style={tw`grow`}
            onPress={checkAnswer}
          />
        )}
      </View>
    </ScrollView>
  );
}
