import type {CardContext} from '@phrasetrail/corpus';
import {truncateText} from '@phrasetrail/text';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {
  PronounceButton,
  selectDefinition,
  selectMeaning,
} from '@features/lookup';
import {Tag, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Phrase, ReviewCard} from '@core/corpus';
import {useSetting} from '@core/services';

import {maskAnswer} from '../logic/cloze';
import {getSentenceVariant} from '../logic/sentenceVariant';
import {ClozeSentence} from './ClozeSentence';

/** A whole dictionary entry can stand in for a missing meaning in context. */
const MAX_HINT_LENGTH = 120;

function FrontLayout({
  label,
  sourceTitle,
  children,
}: PropsWithChildren<{label: string; sourceTitle?: string | null}>) {
  const {tw} = useTheme();
  return (
    <ScrollView testID="card-front" contentContainerStyle={tw`grow gap-4 p-5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Tag tone="accent" label={label} />
        <Text
          variant="caption"
          color="text-muted"
          numberOfLines={1}
          style={tw`flex-1 text-right`}
        >
          {sourceTitle}
        </Text>
      </View>
      <View style={tw`grow justify-center gap-3 pb-8`}>{children}</View>
    </ScrollView>
  );
}

function ClozeFront({phrase, context}: {phrase: Phrase; context: CardContext}) {
  const {t} = useTranslation('review');
  const language = useSetting('explanationLang');
  const answer = {...context, lemma: phrase.lemma};
  const hint = truncateText(
    selectMeaning(context, language) || selectDefinition(phrase, language),
    MAX_HINT_LENGTH,
  );
  return (
    <FrontLayout
      label={t('mode.cloze')}
      sourceTitle={maskAnswer(context.sourceTitle ?? '', answer)}
    >
      <ClozeSentence answer={answer} />
      {hint !== '' && (
        <Text color="text-secondary">
          {t('front.hint', {hint: maskAnswer(hint, answer)})}
        </Text>
      )}
    </FrontLayout>
  );
}

function RecallFront({card: {phrase, context}}: {card: ReviewCard}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  return (
    <FrontLayout label={t('mode.recall')} sourceTitle={context?.sourceTitle}>
      <View style={tw`items-center gap-2`}>
        <Text role="heading" variant="title" style={tw`max-w-full text-center`}>
          {phrase.lemma}
        </Text>
        {Boolean(phrase.reading) && (
          <Text color="text-secondary">{`/${phrase.reading}/`}</Text>
        )}
        <PronounceButton text={phrase.lemma} />
      </View>
      <Text color="text-muted" style={tw`text-center`}>
        {t('front.recallPrompt')}
      </Text>
    </FrontLayout>
  );
}

function SnippetFront({card: {phrase, context}}: {card: ReviewCard}) {
  const {t} = useTranslation('review');
  return (
    <FrontLayout label={t('snippet')} sourceTitle={context?.sourceTitle}>
      <Text variant={getSentenceVariant(phrase.text)}>{phrase.text}</Text>
      <Text color="text-muted">{t('front.snippetPrompt')}</Text>
    </FrontLayout>
  );
}

export function CardFront({card}: {card: ReviewCard}) {
  const reviewMode = useSetting('reviewMode');
  if (card.phrase.kind === 'snippet') {
    return <SnippetFront card={card} />;
  }
  if (reviewMode === 'recall' || card.mode === 'recall' || !card.context) {
    return <RecallFront card={card} />;
  }
  return <ClozeFront phrase={card.phrase} context={card.context} />;
}
