import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Headword,
  KnownToggle,
  PronounceButton,
  TappableSentence,
  useStopPronunciationOnBlur,
} from '@features/lookup';
import {Button, Card, Tag, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {type PhraseDetail, selectDefinition} from '@core/corpus';
import {useSetting} from '@core/services';

import {truncateEnd} from '../logic/excerpt';
import {ReviewStateTag} from './ReviewStateTag';

const MAX_COLLAPSED_LENGTH = 140;

function CollapsibleDefinition({definition}: {definition: string}) {
  const {t} = useTranslation('phrases');
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedText = truncateEnd(definition, MAX_COLLAPSED_LENGTH);
  const text = (
    <Text testID="phrase-definition">
      {isExpanded ? definition : collapsedText}
    </Text>
  );
  if (collapsedText === definition) {
    return text;
  }
  return (
    <Touchable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {text}
      <Text variant="label" color="primary">
        {t(isExpanded ? 'detail.collapse' : 'detail.expand')}
      </Text>
    </Touchable>
  );
}

interface Props {
  phrase: PhraseDetail;
  onEdit(): void;
}

/** The headword or a snippet's text, with its definition, review state and count. */
export function PhraseCard({phrase, onEdit}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const definition = selectDefinition(phrase, useSetting('explanationLang'));
  const isSnippet = phrase.kind === 'snippet';
  const isKnown = phrase.state === 'known';

  // A snippet can take minutes to read aloud.
  useStopPronunciationOnBlur();

  return (
    <Card contentStyle={tw`gap-2.5`}>
      {isSnippet ? (
        <View>
          <View style={tw`flex-row items-center justify-between`}>
            <Text role="heading" variant="heading">
              {t('detail.snippet')}
            </Text>
            <PronounceButton text={phrase.text} />
          </View>
          <TappableSentence
            text={phrase.text}
            sentenceId={phrase.card?.context?.sentenceId}
          />
        </View>
      ) : (
        <Headword
          headword={phrase.lemma}
          reading={phrase.reading}
          kind={phrase.kind}
        />
      )}
      {definition === '' ? (
        <Button
          variant="text"
          icon={Plus}
          label={t(isSnippet ? 'detail.addNote' : 'detail.addDefinition')}
          style={tw`-my-2 self-start px-0`}
          onPress={onEdit}
        />
      ) : (
        <CollapsibleDefinition definition={definition} />
      )}
      <View style={tw`flex-row flex-wrap items-center gap-1.5`}>
        {!isKnown && <ReviewStateTag card={phrase.card} />}
        {!isSnippet && phrase.occurrenceCount > 0 && (
          <Tag
            tone="yellow"
            label={t('occurrenceCount', {count: phrase.occurrenceCount})}
          />
        )}
        {!isSnippet && (
          <View style={tw`-my-1.5 ml-auto`}>
            <KnownToggle phrase={phrase} isKnown={isKnown} />
          </View>
        )}
      </View>
    </Card>
  );
}
