import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {PronounceButton} from '@features/lookup';
import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Phrase, ReviewCard} from '@core/corpus';
import {useSetting} from '@core/services';

import {getSentenceVariant} from '../logic/sentenceVariant';
import type {AnswerInputProps} from './AnswerInput';
import {ClozeFront} from './ClozeFront';
import {FrontHeader} from './FrontHeader';

function LemmaPrompt({phrase}: {phrase: Phrase}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  return (
    <>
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
    </>
  );
}

function SnippetPrompt({text}: {text: string}) {
  const {t} = useTranslation('review');
  return (
    <>
      <Text variant={getSentenceVariant(text)}>{text}</Text>
      <Text color="text-muted">{t('front.snippetPrompt')}</Text>
    </>
  );
}

interface Props {
  card: ReviewCard;
  input: AnswerInputProps;
}

export function CardFront({card: {phrase, context, mode}, input}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const reviewMode = useSetting('reviewMode');
  const isSnippet = phrase.kind === 'snippet';
  const hasCloze = !isSnippet && mode === 'cloze' && context !== null;
  if (context && hasCloze && reviewMode === 'cloze') {
    return <ClozeFront phrase={phrase} context={context} input={input} />;
  }
  return (
    <ScrollView testID="card-front" contentContainerStyle={tw`grow gap-1 p-5`}>
      <FrontHeader
        label={t(isSnippet ? 'snippet' : 'mode.recall')}
        sourceTitle={context?.sourceTitle}
        canSwitchMode={hasCloze}
      />
      <View style={tw`grow justify-center gap-3 pb-8`}>
        {isSnippet ? (
          <SnippetPrompt text={phrase.text} />
        ) : (
          <LemmaPrompt phrase={phrase} />
        )}
      </View>
    </ScrollView>
  );
}
