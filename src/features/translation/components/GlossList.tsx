import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SentencePart} from '@core/translation';

import {useGlosses} from '../logic/queries';

export function GlossList({parts}: {parts: SentencePart[]}) {
  const {tw} = useTheme();
  const {t} = useTranslation('translation');
  const glosses = useGlosses(parts);
  if (glosses.length === 0) {
    return null;
  }
  return (
    <View testID="gloss-list" style={tw`mt-1`}>
      <Text role="heading" variant="captionStrong" color="text-secondary">
        {t('glosses.title')}
      </Text>
      {glosses.map(({lemma, meaning}, index) => (
        <View
          key={lemma}
          style={tw.style(
            'flex-row flex-wrap items-baseline gap-x-3 py-2.5',
            index > 0 && 'border-t border-divider',
          )}
        >
          <Text variant="studyStrong" style={tw`max-w-full`}>
            {lemma}
          </Text>
          <Text color="text-secondary" style={tw`max-w-full`}>
            {meaning}
          </Text>
        </View>
      ))}
    </View>
  );
}
