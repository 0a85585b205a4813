import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Podcast} from '@core/podcasts';

import {formatPodcastDetails} from '../logic/labels';

export function PodcastSummary({podcast}: {podcast: Podcast}) {
  const {tw} = useTheme();
  const {t} = useTranslation('podcasts');
  return (
    <View style={tw`flex-1 gap-0.5`}>
      <Text variant="subheading" numberOfLines={3}>
        {podcast.title}
      </Text>
      {podcast.author !== null && (
        <Text variant="caption" color="text-secondary" numberOfLines={1}>
          {podcast.author}
        </Text>
      )}
      <Text variant="caption" color="text-muted">
        {formatPodcastDetails(t, podcast)}
      </Text>
    </View>
  );
}
