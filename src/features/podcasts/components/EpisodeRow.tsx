import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {RoundButton, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';
import type {Episode} from '@core/formats';

import {formatEpisodeDetails} from '../logic/labels';
import type {EpisodeActions} from '../logic/useEpisodeActions';
import {EpisodeState} from './EpisodeState';

interface ButtonProps {
  episode: Episode;
  source: SourceSummary | undefined;
  isImporting: boolean;
  actions: EpisodeActions;
}

function EpisodeButton({episode, source, isImporting, actions}: ButtonProps) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation('podcasts');
  if (source) {
    return (
      <RoundButton
        icon={Play}
        isFilled
        tone="primary"
        label={t('episode.play')}
        onPress={() => actions.openSource(source.id)}
      />
    );
  }
  if (isImporting) {
    return (
      <ActivityIndicator
        aria-label={t('episode.adding')}
        color={colors.primary}
        style={tw`size-12`}
      />
    );
  }
  // An HLS stream cannot be cached.
  return episode.isHls ? (
    <RoundButton
      icon={Play}
      tone="accent"
      label={t('episode.play')}
      onPress={() => actions.playEpisode(episode)}
    />
  ) : (
    <RoundButton
      icon={ArrowDownToLine}
      tone="accent"
      label={t('episode.download')}
      onPress={() => actions.downloadEpisode(episode)}
    />
  );
}

export const EpisodeRow = memo(function EpisodeRowContent({
  onOpenDetails,
  ...props
}: ButtonProps & {onOpenDetails(episode: Episode): void}) {
  const {episode, source, isImporting, actions} = props;
  const {tw} = useTheme();
  const {t} = useTranslation('podcasts');
  const details = formatEpisodeDetails(t, episode);

  function openEpisode() {
    if (source) {
      actions.openSource(source.id);
    } else if (!isImporting) {
      onOpenDetails(episode);
    }
  }

  return (
    // An accessible row would hide its buttons from screen readers, so the title has its action.
    <Touchable
      testID="episode-row"
      accessible={false}
      role="none"
      style={tw`flex-row items-center gap-2 py-3 pl-3.5 pr-2.5`}
      onPress={openEpisode}
    >
      <View style={tw`flex-1 gap-1.5`}>
        <View
          accessible
          role="button"
          accessibilityActions={[{name: 'activate'}]}
          style={tw`gap-0.5`}
          onAccessibilityAction={openEpisode}
        >
          <Text variant="subheading" numberOfLines={3}>
            {episode.title}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="text-muted">
              {details}
            </Text>
          )}
        </View>
        <EpisodeState episode={episode} source={source} />
      </View>
      <EpisodeButton {...props} />
    </Touchable>
  );
});
