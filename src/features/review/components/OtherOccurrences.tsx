import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Footprints from 'lucide-react-native/icons/footprints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TappableSentence} from '@features/lookup';
import {Icon, SOURCE_TYPE_ICONS, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {type PhraseOccurrence, selectMeaning} from '@core/corpus';
import {useOpenSource} from '@core/navigation';
import {useSetting} from '@core/services';

import {useSeenOccurrences} from '../logic/queries';

function OccurrenceRow({occurrence}: {occurrence: PhraseOccurrence}) {
  const {tw} = useTheme();
  const openSource = useOpenSource();
  const meaning = selectMeaning(occurrence, useSetting('explanationLang'));
  const {sourceId, sourceType, sentenceId, phraseId} = occurrence;
  return (
    <View
      testID="other-occurrence"
      style={tw`rounded-md bg-surface-muted px-3.5 pt-3`}
    >
      <TappableSentence
        text={occurrence.text}
        sentenceId={sentenceId}
        highlightedSpans={occurrence.spans}
      />
      {Boolean(meaning) && (
        <Text variant="captionStrong" color="text-secondary" style={tw`mt-1`}>
          {meaning}
        </Text>
      )}
      <Touchable
        role="link"
        style={tw`min-h-12 flex-row items-center gap-1.5`}
        onPress={() => openSource(sourceType, {sourceId, sentenceId, phraseId})}
      >
        <Icon icon={SOURCE_TYPE_ICONS[sourceType]} size={16} color="primary" />
        <Text
          variant="caption"
          color="text-secondary"
          numberOfLines={1}
          style={tw`flex-1`}
        >
          {occurrence.sourceTitle}
        </Text>
        <Icon icon={ChevronRight} size={18} color="primary" />
      </Touchable>
    </View>
  );
}

interface Props {
  phraseId: string;
  /** The Sentence that the Card already shows. */
  cardSentenceId?: string | null;
  /** Called after the list has expanded, with its top edge in the parent. */
  onExpand(offset: number): void;
}

/** The other sentences with the Phrase that the learner has already read or heard. */
export function OtherOccurrences({phraseId, cardSentenceId, onExpand}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const {data = []} = useSeenOccurrences(phraseId);
  const occurrences = data.filter(
    ({sentenceId}) => sentenceId !== cardSentenceId,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  if (occurrences.length === 0) {
    return null;
  }
  return (
    <View
      style={tw`-mb-3 gap-2 border-t border-divider`}
      onLayout={event => {
        if (isExpanded) {
          onExpand(event.nativeEvent.layout.y);
        }
      }}
    >
      <Touchable
        role="button"
        testID="other-occurrences-button"
        aria-expanded={isExpanded}
        style={tw`min-h-12 flex-row items-center gap-2`}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon icon={Footprints} size={18} color="primary" />
        <Text variant="captionStrong" color="primary" style={tw`flex-1`}>
          {t('otherOccurrences', {count: occurrences.length})}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" />
      </Touchable>
      {isExpanded &&
        occurrences.map(occurrence => (
          <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
        ))}
    </View>
  );
}
