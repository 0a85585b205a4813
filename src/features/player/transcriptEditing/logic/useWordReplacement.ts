import {useMutation} from '@tanstack/react-query';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {
  previewReplacement,
  type ReplacementResult,
  replaceWords,
  undoReplacement,
  type WordReplacement,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useAccount} from '@core/services';

const EMPTY_TEXTS = {searchText: '', replacementText: ''};

/** Replacements can be undone, latest first, while the screen is open. */
export function useWordReplacement(sourceId: string) {
  const {t} = useTranslation('transcript');
  const {database} = useAccount();
  const [input, setInput] = useState({...EMPTY_TEXTS, isCaseSensitive: false});
  const [results, setResults] = useState<ReplacementResult[]>([]);
  const previewInput = useDeferredValue(input);
  const updateInput = (fields: Partial<WordReplacement>) =>
    setInput(current => ({...current, ...fields}));

  const preview = useDatabaseQuery({
    queryKey: ['transcript', sourceId, 'replacement', previewInput],
    tables: ['sentences'],
    keepsPreviousData: true,
    read: () => previewReplacement(database, sourceId, previewInput),
  });
  const replacing = useMutation({
    mutationFn: () => replaceWords(database, sourceId, input),
    onSuccess(result) {
      setResults(earlier => [...earlier, result]);
      updateInput(EMPTY_TEXTS);
    },
  });
  const undoing = useMutation({
    mutationFn: (result: ReplacementResult) =>
      undoReplacement(database, result),
    onSuccess(_data, result) {
      setResults(all => all.filter(other => other !== result));
      showSnackbar({message: t('replace.undone')});
    },
  });

  return {
    input,
    updateInput,
    preview,
    isPreviewCurrent: input === previewInput && !preview.isPlaceholderData,
    replacing,
    undoing,
    lastResult: results.at(-1),
  };
}
