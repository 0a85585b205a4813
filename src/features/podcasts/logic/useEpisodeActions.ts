import {useNavigation} from '@react-navigation/native';
import {useMutation, useMutationState} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useResumeAfterSignIn} from '@features/billing';
import {getImportErrorMessage} from '@features/sourceFile';
import {offerTranscription} from '@features/transcription';
import {showSnackbar} from '@ui/overlays';
import {type Episode, isSourceLimitError} from '@core/formats';
import {getEpisodeKey, type Podcast} from '@core/podcasts';
import {useAccount} from '@core/services';

const MUTATION_KEY = ['importEpisode'];

interface EpisodeImport {
  episode: Episode;
  shouldDownload: boolean;
}

export interface EpisodeActions {
  openSource(sourceId: string): void;
  /** These two make the episode a Source. */
  playEpisode(episode: Episode): void;
  downloadEpisode(episode: Episode): void;
}

export function useImportingEpisodeKeys(): string[] {
  return useMutationState({
    filters: {mutationKey: MUTATION_KEY, status: 'pending'},
    select: ({state}) =>
      getEpisodeKey((state.variables as EpisodeImport).episode),
  });
}

export function useEpisodeActions(
  podcast: Podcast,
  folderId: string | null,
): EpisodeActions {
  const {t} = useTranslation('import');
  const navigation = useNavigation();
  const {database, podcasts, sourceFiles} = useAccount();
  const {mutate: downloadFile} = useMutation({
    mutationFn: (sourceId: string) => sourceFiles.downloadFile(sourceId),
  });
  const {mutate: importEpisode} = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({episode}: EpisodeImport) =>
      podcasts.importEpisode(podcast, episode, folderId),
    meta: {isErrorHandled: true, job: 'podcast'},
    onMutate(request: EpisodeImport): number {
      recordInput(request);
      return Date.now();
    },
    async onSuccess(sourceId, {episode, shouldDownload}, startedAt) {
      if (shouldDownload && !episode.isHls) {
        downloadFile(sourceId);
      }
      if (episode.transcriptUrls.length === 0) {
        await offerTranscription(database, startedAt);
      }
    },
    onError(error) {
      // The Paywall has explained the limit.
      if (!isSourceLimitError(error)) {
        showSnackbar({message: getImportErrorMessage(t, error)});
      }
    },
  });
  const recordInput = useResumeAfterSignIn<EpisodeImport>(importEpisode);

  return useMemo(() => {
    function openSource(sourceId: string) {
      // The learner may have opened another episode during a slow import.
      if (navigation.isFocused()) {
        navigation.navigate('Player', {sourceId});
      }
    }
    return {
      openSource,
      playEpisode: episode =>
        importEpisode(
          {episode, shouldDownload: false},
          {onSuccess: openSource},
        ),
      downloadEpisode: episode =>
        importEpisode({episode, shouldDownload: true}),
    };
  }, [importEpisode, navigation]);
}
