import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {showSnackbar} from '@ui/overlays';
import {type DictionaryFile, getArticlePagePath} from '@core/dictionaries';
import {useServices} from '@core/services';

import {ARTICLE_PAGE_HASH, ARTICLE_PAGE_HTML} from '../articlePage.generated';

export function useEnabledDictionaries(): DictionaryFile[] {
  return useStore(useServices().importedLexicon.store).dictionaries;
}

/** Lists the enabled dictionaries that have `word`, in lookup order. */
export function useArticles(word: string) {
  const {importedLexicon} = useServices();
  const ids = useEnabledDictionaries().map(({id}) => id);
  return useQuery({
    queryKey: ['dictionaries', 'articles', word, ids],
    queryFn: () => importedLexicon.listArticles(word),
    initialData: ids.length === 0 ? [] : undefined,
  });
}

export function useArticle(dictionary: DictionaryFile, word: string) {
  return useQuery({
    queryKey: ['dictionaries', 'article', dictionary.id, word],
    queryFn: () => dictionary.loadArticle(word),
  });
}

export function usePagePath() {
  const {files} = useServices().platform;
  return useQuery({
    queryKey: ['dictionaries', 'pagePath'],
    async queryFn() {
      const path = getArticlePagePath(ARTICLE_PAGE_HASH);
      await files.writeText(path, ARTICLE_PAGE_HTML);
      return path;
    },
    gcTime: Infinity,
  });
}

export function usePlayRecording(dictionary: DictionaryFile) {
  const {pronouncer} = useServices();
  const {t} = useTranslation('dictionaries');
  const {mutate} = useMutation({
    mutationFn: (path: string) => dictionary.getResourceUri(path),
    meta: {isErrorHandled: true},
  });
  const showFailure = () =>
    showSnackbar({message: t('article.recordingFailed')});
  // These callbacks run only for the latest tap, and not after an unmount.
  return (path: string) =>
    mutate(path, {
      onSuccess: uri => (uri ? pronouncer.playRecording(uri) : showFailure()),
      onError: showFailure,
    });
}
