import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Notice, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';

import {type ArticlePageOptions, useArticlePage} from '../logic/useArticlePage';

interface Props extends Omit<ArticlePageOptions, 'isScrollable'> {
  /** Cuts the article off. Without it, the view fills its parent and scrolls. */
  maxHeight?: number;
}

/** An article with its own styles. Its plain text shows until the page has drawn it. */
export function ArticleView({maxHeight = Infinity, ...props}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['dictionaries', 'common']);
  const {WebView} = useServices().platform;
  const isScrollable = maxHeight === Infinity;
  const {height, pagePath, ...page} = useArticlePage({...props, isScrollable});
  const {summary, word, onOpen} = props;
  const {dictionary, text} = summary;

  if (page.isError) {
    return (
      <View style={tw.style('gap-2', isScrollable && 'p-4')}>
        <Text>{text}</Text>
        <Notice
          icon={CircleAlert}
          tone="coral"
          message={t('article.loadFailed')}
          action={{label: t('common:retry'), onPress: page.retry}}
        />
      </View>
    );
  }
  const previewStyle =
    height === null ? tw`min-h-6` : {height: Math.min(height, maxHeight)};
  return (
    <>
      <View testID="article" style={isScrollable ? tw`flex-1` : previewStyle}>
        {height === null && !isScrollable && <Text>{text}</Text>}
        {pagePath !== undefined && (
          <View
            collapsable={false}
            style={tw.style('absolute inset-0', height === null && 'opacity-0')}
          >
            <WebView
              key={page.restartCount}
              ref={page.webViewRef}
              pagePath={pagePath}
              accessibilityLabel={dictionary.name}
              onMessage={page.handleMessage}
              onProcessTerminated={page.restartPage}
            />
          </View>
        )}
      </View>
      {(height ?? 0) > maxHeight && (
        <Button
          variant="text"
          label={t('article.open')}
          style={tw`-my-2`}
          onPress={() => onOpen({word, dictionaryId: dictionary.id})}
        />
      )}
    </>
  );
}
