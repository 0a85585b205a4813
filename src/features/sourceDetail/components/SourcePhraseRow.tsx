import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Icon, RoundButton, Tag, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {selectDefinition, selectMeaning, type SourcePhrase} from '@core/corpus';
import {usePushScreen} from '@core/navigation';
import {useSetting} from '@core/services';

import {useMarkKnown, useSavePhrases} from '../logic/mutations';

/** The window width, divided by the font scale, below which the lemma needs the count's room. */
const MIN_WIDTH_FOR_COUNT = 310;

interface Props {
  phrase: SourcePhrase;
}

function SuggestionActions({phrase}: Props) {
  const {t} = useTranslation('sourceDetail');
  const markKnown = useMarkKnown();
  const savePhrases = useSavePhrases();
  const {lemma} = phrase;
  return (
    <>
      <RoundButton
        icon={Check}
        tone="neutral"
        label={t('markKnown', {lemma})}
        onPress={() => markKnown(phrase)}
      />
      <RoundButton
        icon={Plus}
        tone="accent"
        label={t('learn', {lemma})}
        onPress={() => savePhrases([phrase])}
      />
    </>
  );
}

export function SourcePhraseRow({phrase}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const {width, fontScale} = useWindowDimensions();
  const pushScreen = usePushScreen();
  const language = useSetting('explanationLang');
  const {lemma, state, context, filteredOccurrenceCount: count} = phrase;
  const meaning =
    (context && selectMeaning(context, language)) ||
    selectDefinition(phrase, language);
  return (
    <View
      testID={`${state}-phrase-row`}
      style={tw`flex-row items-center gap-1.5 pr-3`}
    >
      <Touchable
        role="button"
        aria-label={[lemma, meaning, t('occurrenceCount', {count})].join(', ')}
        style={tw`min-h-17 flex-1 flex-row items-center gap-2 py-3 pl-3.5`}
        onPress={() => pushScreen('WordDetail', {phraseId: phrase.id})}
      >
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="subheading">{lemma}</Text>
          <Text
            color="text-secondary"
            numberOfLines={2}
            style={tw`text-[14px] leading-5`}
          >
            {meaning}
          </Text>
        </View>
        {width / fontScale >= MIN_WIDTH_FOR_COUNT && (
          <Tag label={t('countTag', {value: count})} />
        )}
        {state === 'saved' && <Icon icon={ChevronRight} color="text-muted" />}
      </Touchable>
      {state === 'suggested' && <SuggestionActions phrase={phrase} />}
    </View>
  );
}
