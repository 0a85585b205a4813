import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {Icon, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Podcast} from '@core/podcasts';

import {Artwork} from './Artwork';
import {PodcastSummary} from './PodcastSummary';

export function PodcastRow({
  podcast,
  onPress,
}: {
  podcast: Podcast;
  onPress(): void;
}) {
  const {tw} = useTheme();
  return (
    <Touchable
      testID="podcast-row"
      role="button"
      style={tw`flex-row items-center gap-3 px-3.5 py-3`}
      onPress={onPress}
    >
      <Artwork path={podcast.artworkPath} size={60} />
      <PodcastSummary podcast={podcast} />
      <Icon icon={ChevronRight} color="text-muted" />
    </Touchable>
  );
}
