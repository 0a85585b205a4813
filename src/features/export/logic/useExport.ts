import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {getColors} from '@ui/theme';
import type {PhraseSortMode} from '@core/corpus';
import {
  type ExportFormat,
  exportPhrases,
  type ExportRequest,
} from '@core/export';
import type {SharedFile} from '@core/platform';
import {useCancellableMutation} from '@core/query';
import {useAccount, useServices, useSetting} from '@core/services';

import type {Scope} from './useScopes';

interface ExportChoices {
  scope: Scope;
  format: ExportFormat;
  sortMode: PhraseSortMode;
}

export type ExportTask = ReturnType<typeof useExport>;

/** Builds the file and then opens the share sheet. */
export function useExport() {
  const {t, i18n} = useTranslation('export');
  const {platform} = useServices();
  const {database} = useAccount();
  const language = useSetting('explanationLang');

  function createRequest({
    scope,
    format,
    sortMode,
  }: ExportChoices): ExportRequest {
    const now = Date.now();
    const date = new Date(now).toLocaleDateString(i18n.language, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    });
    return {
      format,
      query: {...scope.filter, sortMode},
      phraseIds: scope.phraseIds,
      language,
      labels: {
        title: scope.title ?? t('file.title'),
        subtitle: t('file.subtitle', {count: scope.count, date}),
        formatName: t(`format.${format}.fileName`),
        brand: t('file.brand'),
        contextMeaning: t('file.contextMeaning'),
        foldHint: t('file.foldHint'),
      },
      colors: getColors('light', 'original'),
      now,
    };
  }

  const {mutate: shareFile} = useMutation({
    mutationFn: (file: SharedFile) => platform.shareFile(file),
    meta: {isErrorHandled: true, job: 'export'},
    onError: () => showSnackbar({message: t('shareFailed')}),
  });

  const task = useCancellableMutation({
    meta: {isErrorHandled: true, job: 'export'},
    mutationFn: (choices: ExportChoices, options) =>
      exportPhrases(
        {database, readFont: platform.readFont},
        createRequest(choices),
        options,
      ),
    onSuccess(file) {
      platform.haptics.trigger('success');
      shareFile(file);
    },
  });

  return {
    ...task,
    shareFile,
    /** Also forgets a finished file and a failure. */
    cancel() {
      task.cancel();
      task.reset();
    },
  };
}
