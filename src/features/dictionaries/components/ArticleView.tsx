import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Notice, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';

import {type ArticlePageOptions, useArticlePage} from '../logic/useArticlePage';

const MAX_PREVIEW_HEIGHT = 420;

/** An article with its own styles. Its plain text shows until the page has drawn it. */
export function ArticleView(props: ArticlePageOptions) {
  const {tw} = useTheme();
  const {t} = useTranslation(['dictionaries', 'common']);
  const {WebView} = useServices().platform;
  const {height, pagePath, ...page} = useArticlePage(props);
  const {summary, word, isScrollable, onOpen} = props;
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
    height === null
      ? tw`min-h-6`
      : {height: Math.min(height, MAX_PREVIEW_HEIGHT)};
  return (
    <>
      <View testID="article" style={isScrollable ? tw`flex-1` : previewStyle}>
        {height === null && !isScrollable && <Text>{text}</Text>}
        {pagePath !== undefined && (
          <View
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
      {!isScrollable && (height ?? 0) > MAX_PREVIEW_HEIGHT && (
        <Button
          variant="secondary"
          label={t('article.open')}
          style={tw`mt-2`}
          onPress={() => onOpen({word, dictionaryId: dictionary.id})}
        />
      )}
    </>
  );
}
