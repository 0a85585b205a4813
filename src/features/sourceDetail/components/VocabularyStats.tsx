import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Card, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceVocabulary} from '@core/corpus';

/** At a font scale of 1. Larger text wraps the tiles instead of breaking their labels. */
const MIN_TILE_WIDTH = 88;

interface Props {
  vocabulary: SourceVocabulary;
  phraseCount: number;
}

export function VocabularyStats({vocabulary, phraseCount}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('sourceDetail');
  const {fontScale} = useWindowDimensions();
  const stats = [
    {name: 'known', value: `${vocabulary.knownPercent}%`, color: 'primary'},
    {name: 'expressions', value: phraseCount, color: 'text'},
    {name: 'recurring', value: vocabulary.recurringCount, color: 'coral-text'},
  ] as const;
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      {stats.map(({name, value, color}) => (
        <Card
          key={name}
          style={[tw`grow`, {flexBasis: MIN_TILE_WIDTH * fontScale}]}
          contentStyle={tw`px-1 py-3`}
        >
          <View accessible>
            <Text
              testID={`stat-${name}`}
              variant="heading"
              color={color}
              style={tw`text-center`}
            >
              {value}
            </Text>
            <Text variant="caption" color="text-muted" style={tw`text-center`}>
              {t(`stats.${name}`)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
