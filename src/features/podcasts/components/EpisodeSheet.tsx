import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Text} from '@ui/components';
import {Sheet, useCloseSheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {Episode} from '@core/formats';

import {formatEpisodeDetails} from '../logic/labels';
import type {EpisodeActions} from '../logic/useEpisodeActions';

interface Props {
  episode: Episode;
  actions: EpisodeActions;
}

function EpisodeDetails({episode, actions}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('podcasts');
  const closeSheet = useCloseSheet();
  const details = [
    formatEpisodeDetails(t, episode),
    t(
      episode.transcriptUrls.length > 0
        ? 'transcript.available'
        : 'transcript.none',
    ),
  ];
  return (
    <View testID="episode-sheet" style={tw`gap-3`}>
      <View style={tw`gap-1`}>
        <Text role="heading" variant="heading">
          {episode.title}
        </Text>
        <Text variant="caption" color="text-muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {episode.summary !== '' && (
        <Text color="text-secondary">{episode.summary}</Text>
      )}
      <View style={tw`mt-1 flex-row flex-wrap gap-3`}>
        {!episode.isHls && (
          <Button
            variant="secondary"
            icon={ArrowDownToLine}
            label={t('episode.download')}
            style={tw`grow`}
            onPress={() => closeSheet(() => actions.downloadEpisode(episode))}
          />
        )}
        <Button
          icon={Play}
          label={t('episode.play')}
          style={tw`grow`}
          onPress={() => closeSheet(() => actions.playEpisode(episode))}
        />
      </View>
      <Text variant="caption" color="text-muted" style={tw`text-center`}>
        {t('episode.hint')}
      </Text>
    </View>
  );
}

export function EpisodeSheet({onClose, ...props}: Props & {onClose(): void}) {
  return (
    <Sheet onClose={onClose}>
      <EpisodeDetails {...props} />
    </Sheet>
  );
}
