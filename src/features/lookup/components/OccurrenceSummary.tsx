import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Quote from 'lucide-react-native/icons/quote';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Text, Touchable} from '@ui/components';
import {useCloseSheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {usePushScreen} from '@core/navigation';

import type {Entry} from '../logic/useEntry';

/** As a separator of `split`, it puts the numbers at the odd indexes. */
const NUMBER = /(\d[\d,]*)/;

/** How often the entry occurs in the corpus, and the link to its Word detail. */
export function OccurrenceSummary({entry}: {entry: Entry}) {
  const {tw} = useTheme();
  const {t} = useTranslation('lookup');
  const closeSheet = useCloseSheet();
  const pushScreen = usePushScreen();
  const {phrase, isPhraseLoading} = entry;
  const rowStyle = tw`min-h-13 flex-row items-center gap-2 border-t border-divider py-2`;

  if (!phrase) {
    return (
      <View style={rowStyle}>
        <Icon icon={Quote} size={15} color="text-muted" isFilled />
        <Text color="text-muted" style={tw`flex-1`}>
          {isPhraseLoading ? '' : t('notInCorpus')}
        </Text>
      </View>
    );
  }
  const summary =
    phrase.occurrenceCount === 0
      ? t('noOccurrences')
      : t('occurrences', {
          count: phrase.occurrenceCount,
          sources: t('sources', {count: phrase.sourceCount}),
        });
  return (
    <Touchable
      role="button"
      testID="open-details-button"
      style={rowStyle}
      onPress={() =>
        closeSheet(() => pushScreen('WordDetail', {phraseId: phrase.id}))
      }
    >
      <Icon icon={Quote} size={15} color="primary" isFilled />
      <Text style={tw`flex-1`}>
        {summary.split(NUMBER).map((part, index) => (
          <Text key={index} style={index % 2 === 1 && tw`font-bold`}>
            {part}
          </Text>
        ))}
      </Text>
      <Text variant="label" color="primary">
        {t('openDetails')}
      </Text>
      <Icon icon={ChevronRight} size={18} color="text-secondary" />
    </Touchable>
  );
}
