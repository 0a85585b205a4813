import type {CardContext} from '@phrasetrail/corpus';
import {truncateText} from '@phrasetrail/text';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {EdgeFade, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {type Phrase, selectDefinition, selectMeaning} from '@core/corpus';
import {useSetting} from '@core/services';

import {maskAnswer} from '../logic/cloze';
import {AnswerInput, type AnswerInputProps} from './AnswerInput';
import {ClozeSentence} from './ClozeSentence';
import {FrontHeader} from './FrontHeader';

/** A whole dictionary entry can stand in for a missing meaning in context. */
const MAX_HINT_LENGTH = 120;

interface Props {
  phrase: Phrase;
  context: CardContext;
  input: AnswerInputProps;
}

export function ClozeFront({phrase, context, input}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const language = useSetting('explanationLang');
  const scrollRef = useRef<ScrollView>(null);
  const blankOffsetRef = useRef(0);
  const answer = useMemo(
    () => ({...context, lemma: phrase.lemma}),
    [context, phrase.lemma],
  );
  const hint = truncateText(
    selectMeaning(context, language) || selectDefinition(phrase, language),
    MAX_HINT_LENGTH,
  );

  /** Above the keyboard, only a few lines of the sentence are visible. */
  function revealBlank(): void {
    if (input.isKeyboardOpen) {
      scrollRef.current?.scrollTo({y: blankOffsetRef.current, animated: false});
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        testID="card-front"
        contentContainerStyle={tw`grow gap-1 p-5 pb-3`}
        onLayout={revealBlank}
      >
        {!input.isKeyboardOpen && (
          <FrontHeader
            canSwitchMode
            label={t('mode.cloze')}
            sourceTitle={maskAnswer(context.sourceTitle ?? '', answer)}
          />
        )}
        <View style={tw`grow justify-center gap-3`}>
          <ClozeSentence answer={answer} blankOffsetRef={blankOffsetRef} />
          {hint !== '' && (
            <Text color="text-secondary">
              {t('front.hint', {hint: maskAnswer(hint, answer)})}
            </Text>
          )}
        </View>
      </ScrollView>
      <View>
        <EdgeFade edge="bottom" color="surface" style={tw`-top-3 h-3`} />
        <AnswerInput {...input} />
      </View>
    </>
  );
}
