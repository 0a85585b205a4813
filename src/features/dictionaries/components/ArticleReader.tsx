import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  EmptyState,
  IconBadge,
  QueryFallback,
  ScreenScrollView,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {usePushScreen} from '@core/navigation';

import {useArticles} from '../logic/articles';
import type {ArticleTarget} from '../logic/useArticlePage';
import {ArticleView} from './ArticleView';
import {DictionaryTabs} from './DictionaryTabs';

/** The whole articles on one word. It fills its parent. */
export function ArticleReader({word, dictionaryId, anchor}: ArticleTarget) {
  const {tw} = useTheme();
  const {t} = useTranslation('dictionaries');
  const pushScreen = usePushScreen();
  const [selectedId, setSelectedId] = useState(dictionaryId);
  const query = useArticles(word);
  const summaries = query.data;
  if (!summaries) {
    return <QueryFallback query={query} />;
  }
  const summary =
    summaries.find(({dictionary}) => dictionary.id === selectedId) ??
    summaries[0];
  if (!summary) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration={<IconBadge icon={SearchX} tone="yellow" size="large" />}
          title={t('article.missingTitle')}
          message={t('article.missingMessage')}
        />
      </ScreenScrollView>
    );
  }
  return (
    <View style={tw`flex-1`}>
      <View style={tw`px-4`}>
        <DictionaryTabs
          summaries={summaries}
          selectedId={summary.dictionary.id}
          onSelect={setSelectedId}
        />
      </View>
      <ArticleView
        summary={summary}
        word={word}
        anchor={anchor}
        onOpen={target => pushScreen('DictionaryArticle', target)}
      />
    </View>
  );
}
