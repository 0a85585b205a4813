import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {useTheme} from '@ui/theme';
import type {ArticleSummary} from '@core/dictionaries';
import type {StackRoutes} from '@core/navigation';
import type {WebViewHandle} from '@core/platform';

import type {ArticleEvent, ShowArticleCommand} from '../bridge';
import {useArticle, usePagePath, usePlayRecording} from './articles';

const MAX_FONT_SCALE = 2;

export type ArticleTarget = StackRoutes['DictionaryArticle'];

export interface ArticlePageOptions {
  summary: ArticleSummary;
  word: string;
  anchor?: string;
  isScrollable: boolean;
  onOpen(target: ArticleTarget): void;
}

/** The app's side of the bridge. `height` is null until the page has drawn an article. */
export function useArticlePage({
  summary: {dictionary},
  word,
  anchor,
  isScrollable,
  onOpen,
}: ArticlePageOptions) {
  const {colors} = useTheme();
  const {t} = useTranslation('dictionaries');
  const {fontScale} = useWindowDimensions();
  const webViewRef = useRef<WebViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [restartCount, setRestartCount] = useState(0);
  const [height, setHeight] = useState<number | null>(null);
  const pagePathQuery = usePagePath();
  const articleQuery = useArticle(dictionary, word);
  const playRecording = usePlayRecording(dictionary);
  const article = articleQuery.data;

  useEffect(() => {
    if (article && loadCount > 0) {
      const command: ShowArticleCommand = {
        ...article,
        anchor,
        isScrollable,
        fontScale: Math.min(fontScale, MAX_FONT_SCALE),
        colors: {
          surface: colors.surface,
          text: colors.text,
          link: colors.primary,
        },
        recordingLabel: t('article.playRecording'),
      };
      webViewRef.current?.postMessage(JSON.stringify(command));
    }
  }, [anchor, article, colors, fontScale, isScrollable, loadCount, t]);

  function handleEvent(event: ArticleEvent): void {
    switch (event.type) {
      case 'ready':
        return setLoadCount(count => count + 1);
      case 'resized':
        return setHeight(event.height);
      case 'recordingTapped':
        return playRecording(event.path);
      case 'linkTapped':
        return onOpen({
          dictionaryId: dictionary.id,
          word: event.word ?? word,
          anchor: event.anchor,
        });
    }
  }

  return {
    webViewRef,
    restartCount,
    height,
    pagePath: pagePathQuery.data,
    isError: pagePathQuery.isError || articleQuery.isError,
    retry: () => Promise.all([pagePathQuery.refetch(), articleQuery.refetch()]),
    handleMessage: (data: string) => handleEvent(JSON.parse(data)),
    restartPage: () => setRestartCount(count => count + 1),
  };
}
