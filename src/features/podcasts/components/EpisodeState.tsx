import {useMutation} from '@tanstack/react-query';
import Captions from 'lucide-react-native/icons/captions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FileMark} from '@features/sourceFile';
import {hasTranscriptionMark, TranscriptionMark} from '@features/transcription';
import {ActionTag, ProgressBar, Tag, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';
import type {Episode} from '@core/formats';
import {useAccount} from '@core/services';

import {useTranscriptRequest} from '../logic/queries';

function TranscriptTag() {
  const {t} = useTranslation('podcasts');
  return (
    <Tag tone="yellow" icon={Captions} label={t('transcript.available')} />
  );
}

function TranscriptMark({source}: {source: SourceSummary}) {
  const {t} = useTranslation(['podcasts', 'common']);
  const {podcasts} = useAccount();
  const request = useTranscriptRequest(source.id);
  const retry = useMutation({mutationFn: podcasts.retryTranscripts});
  if (hasTranscriptionMark(source)) {
    return <TranscriptionMark source={source} />;
  }
  if (source.sentenceCount > 0) {
    return <TranscriptTag />;
  }
  if (request?.hasFailed) {
    return (
      <ActionTag
        tone="coral"
        icon={CircleAlert}
        label={t('transcript.failed')}
        actionLabel={t('common:retry')}
        onPress={retry.mutate}
      />
    );
  }
  return request && <Tag icon={Clock} label={t('transcript.loading')} />;
}

function PlaybackProgress({progress}: {progress: number}) {
  const {tw} = useTheme();
  const {t} = useTranslation('podcasts');
  const percent = Math.round(progress * 100);
  const label = t(
    progress === 1 ? 'episode.finished' : 'episode.percentPlayed',
    {percent},
  );
  return (
    percent > 0 && (
      <View style={tw`w-full flex-row items-center gap-2`}>
        <ProgressBar progress={progress} label={label} style={tw`flex-1`} />
        <Text aria-hidden variant="caption" color="text-muted">
          {label}
        </Text>
      </View>
    )
  );
}

interface Props {
  episode: Episode;
  source: SourceSummary | undefined;
}

export function EpisodeState({episode, source}: Props) {
  const {tw} = useTheme();
  if (!source && episode.transcriptUrls.length === 0) {
    return null;
  }
  return (
    <View style={tw`flex-row flex-wrap items-center gap-2`}>
      {source ? (
        <>
          <TranscriptMark source={source} />
          {source.status !== 'transcribing' && <FileMark source={source} />}
          <PlaybackProgress progress={source.progress} />
        </>
      ) : (
        <TranscriptTag />
      )}
    </View>
  );
}
