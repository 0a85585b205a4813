import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {listPodcasts, type Podcast} from '@core/podcasts';
import {useAccount, useServices} from '@core/services';
import {subscribeToReconnection} from '@core/sourceFiles';

import {getFeedErrorCode} from './labels';

const MAX_LIST_AGE_MS = 60 * 60 * 1000;

/** Also refreshes by itself when the list is old, and after a failure when the connection returns. */
export function useRefreshPodcast({url, refreshedAt}: Podcast) {
  const {podcasts} = useAccount();
  const {connectivity} = useServices().platform;
  const {mutate, error, isError, isPending, variables} = useMutation<
    void,
    Error,
    'pull' | void
  >({
    mutationFn: () => podcasts.refreshPodcast({url}),
    meta: {isErrorHandled: true, job: 'podcast'},
  });
  const isStale = Date.now() - (refreshedAt ?? 0) > MAX_LIST_AGE_MS;

  useEffect(() => {
    if (isStale) {
      mutate();
    }
  }, [isStale, mutate]);

  useEffect(() => {
    if (isError) {
      return subscribeToReconnection(connectivity, mutate);
    }
  }, [connectivity, isError, mutate]);

  return {
    startRefresh: mutate,
    error,
    isPending,
    isPulled: isPending && variables === 'pull',
  };
}

/** Returns the props with which a pull refreshes every podcast. Those from another device load on mount. */
export function useRefreshPodcasts() {
  const {t} = useTranslation('podcasts');
  const {podcasts, database} = useAccount();
  const {mutate, isPending, variables} = useMutation({
    async mutationFn(scope: 'all' | 'notLoaded') {
      const errors: unknown[] = [];
      const selected = (await listPodcasts(database)).filter(
        ({refreshedAt}) => scope === 'all' || refreshedAt === null,
      );
      await Promise.all(
        selected.map(podcast =>
          podcasts.refreshPodcast(podcast).catch(error => errors.push(error)),
        ),
      );
      return errors;
    },
  });

  useEffect(() => mutate('notLoaded'), [mutate]);

  function reportErrors(errors: unknown[]) {
    if (errors.length > 0) {
      showSnackbar({
        message:
          getFeedErrorCode(errors[0]) === 'offline'
            ? t('errors.offline')
            : t('refreshFailedCount', {count: errors.length}),
      });
    }
  }

  return {
    refreshing: isPending && variables === 'all',
    onRefresh: () => mutate('all', {onSuccess: reportErrors}),
  };
}
