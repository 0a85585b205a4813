import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {ContextMeaning, Headword, PronounceButton} from '@features/lookup';
import {EdgeFade, Text, useScaledWindowSize} from '@ui/components';
import {useTheme} from '@ui/theme';
import {
  type Phrase,
  type ReviewCard,
  selectDefinition,
  selectMeaning,
} from '@core/corpus';
import {useServices, useSetting} from '@core/services';

import {getSentenceLocation} from '../logic/queries';
import {AnswerResult} from './AnswerResult';
import {CardContextView} from './CardContextView';
import {CardDefinition} from './CardDefinition';
import {OtherOccurrences} from './OtherOccurrences';
import {SourceLink} from './SourceLink';

/** In a lower window, at font scale 1, the source link scrolls with the text. */
const MIN_HEIGHT_FOR_FIXED_LINK = 640;
const PART_OF_SPEECH_PREFIX = /^[a-z]+\. /;

function BackHeading({phrase}: {phrase: Phrase}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const {lemma, reading, kind} = phrase;
  if (kind !== 'snippet') {
    return <Headword headword={lemma} reading={reading} kind={kind} />;
  }
  return (
    <View style={tw`flex-row items-center justify-between`}>
      <Text role="heading" variant="heading">
        {t('snippet')}
      </Text>
      <PronounceButton text={phrase.text} />
    </View>
  );
}

interface Props {
  card: ReviewCard;
  /** Empty if the learner revealed the back without typing. */
  typedText: string;
}

export function CardBack({card: {phrase, context}, typedText}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const language = useSetting('explanationLang');
  const isLinkFixed = useScaledWindowSize().height >= MIN_HEIGHT_FOR_FIXED_LINK;
  const {playback} = useServices();
  const scrollRef = useRef<ScrollView>(null);

  /** The picture of a clip would push a scrolling link's Stop button out of view. */
  function revealClip(): void {
    if (!isLinkFixed && playback.store.getState().session?.hasPicture) {
      scrollRef.current?.scrollToEnd({animated: false});
    }
  }

  const meaning = context && selectMeaning(context, language);
  const definition = selectDefinition(phrase, language);
  const isRedundant = definition.replace(PART_OF_SPEECH_PREFIX, '') === meaning;
  const isUnexplained = !meaning && !definition && phrase.kind !== 'snippet';
  const location = context && getSentenceLocation(context);
  const sourceLink = location && (
    <View style={tw`px-5 pb-5`}>
      <SourceLink
        location={location}
        phraseId={phrase.id}
        savedTitle={context.sourceTitle}
      />
    </View>
  );

  return (
    <>
      <View style={tw`flex-1`}>
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={revealClip}
          testID="card-back"
          contentContainerStyle={tw`grow`}
        >
          <View style={tw`grow gap-3 p-5`}>
            <BackHeading phrase={phrase} />
            {context && typedText !== '' && (
              <AnswerResult
                answer={{...context, lemma: phrase.lemma}}
                typedText={typedText}
              />
            )}
            {Boolean(meaning) && <ContextMeaning meaning={meaning} />}
            {definition !== '' && !context && (
              <Text
                variant="label"
                style={tw`overflow-hidden rounded-md bg-yellow-soft px-3.5 py-3 text-study leading-7`}
              >
                {definition}
              </Text>
            )}
            {definition !== '' && context && !isRedundant && (
              <CardDefinition definition={definition} />
            )}
            {isUnexplained && (
              <Text color="text-muted">{t('noDefinition')}</Text>
            )}
            {context && <CardContextView context={context} />}
            {phrase.kind !== 'snippet' && (
              <OtherOccurrences
                phraseId={phrase.id}
                cardSentenceId={context?.sentenceId}
                onExpand={y => scrollRef.current?.scrollTo({y})}
              />
            )}
          </View>
          {!isLinkFixed && sourceLink}
        </ScrollView>
        <EdgeFade edge="bottom" color="surface" style={tw`bottom-0 h-5`} />
      </View>
      {isLinkFixed && sourceLink}
    </>
  );
}
