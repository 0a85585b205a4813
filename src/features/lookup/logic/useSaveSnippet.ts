import {MAX_SNIPPET_LENGTH} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {CorpusError, saveSnippet, type SnippetSelection} from '@core/corpus';
import {usePushScreen} from '@core/navigation';
import {useAccount, useServices} from '@core/services';

interface Snippet extends SnippetSelection {
  text: string;
}

export function createSentenceSnippet(
  sentenceId: string,
  text: string,
): Snippet {
  return {
    text,
    start: {sentenceId, charOffset: 0},
    end: {sentenceId, charOffset: text.length},
  };
}

/** Saves a selection and reports the outcome in a snackbar. */
export function useSaveSnippet(onSaved?: () => void) {
  const {t} = useTranslation(['reader', 'common']);
  const {database} = useAccount();
  const {haptics} = useServices().platform;
  const pushScreen = usePushScreen();

  function describeError(error: Error, {text}: Snippet): string {
    if (!(error instanceof CorpusError && error.code === 'invalidSnippet')) {
      return t('common:saveFailed');
    }
    return text.length > MAX_SNIPPET_LENGTH
      ? t('selection.snippetTooLong', {limit: MAX_SNIPPET_LENGTH})
      : t('selection.snippetWithoutWords');
  }

  return useMutation({
    meta: {isErrorHandled: true},
    mutationFn: (snippet: Snippet) =>
      saveSnippet(database, snippet, Date.now()),
    onSuccess(phraseId) {
      onSaved?.();
      haptics.trigger('success');
      showSnackbar({
        message: t('selection.snippetSaved'),
        action: {
          label: t('selection.viewSnippet'),
          onPress: () => pushScreen('WordDetail', {phraseId}),
        },
      });
    },
    onError: (error, selection) =>
      showSnackbar({message: describeError(error, selection)}),
  });
}
