import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Podcast} from '@core/podcasts';

import {Artwork} from './Artwork';
import {PodcastSummary} from './PodcastSummary';

const MIN_COLLAPSIBLE_LENGTH = 140;

export function PodcastCard({podcast}: {podcast: Podcast}) {
  const {tw} = useTheme();
  const {t} = useTranslation('podcasts');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = podcast.description.length >= MIN_COLLAPSIBLE_LENGTH;
  return (
    <Card contentStyle={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-4`}>
        <Artwork path={podcast.artworkPath} size={76} />
        <PodcastSummary podcast={podcast} />
      </View>
      {podcast.description !== '' && (
        <Text
          variant="caption"
          color="text-secondary"
          numberOfLines={isCollapsible && !isExpanded ? 2 : undefined}
        >
          {podcast.description}
        </Text>
      )}
      {isCollapsible && (
        <Button
          variant="text"
          label={t(isExpanded ? 'showLess' : 'showMore')}
          aria-expanded={isExpanded}
          style={tw`-mx-3 -mb-3 -mt-5 self-start`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
