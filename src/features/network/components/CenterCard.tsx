import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, PressableCard, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Network} from '@core/network';

import {useNodeTexts} from '../logic/appearance';

export function CenterCard({
  network: {center, neighbors},
  onPress,
}: {
  network: Network;
  onPress(): void;
}) {
  const {tw} = useTheme();
  const {t} = useTranslation('network');
  const {definition} = useNodeTexts(center);
  const captionParts = [
    neighbors && t('neighborCount', {count: neighbors.length}),
    center.sourceCount > 0 && t('sourceCount', {count: center.sourceCount}),
    !center.phraseId && t('notInCorpus'),
  ];
  return (
    <PressableCard
      testID="center-card"
      contentStyle={tw`min-h-23 flex-row items-center gap-2 px-3.5 py-3`}
      onPress={onPress}
    >
      <View style={tw`flex-1`}>
        <Text variant="subheading" numberOfLines={1}>
          {center.lemma}
        </Text>
        {definition !== '' && (
          <Text color="text-secondary" numberOfLines={1}>
            {definition}
          </Text>
        )}
        <Text variant="caption" color="text-muted">
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="text-muted" />
    </PressableCard>
  );
}
