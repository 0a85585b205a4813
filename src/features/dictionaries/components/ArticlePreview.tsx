import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RoundButton} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ArticleSummary} from '@core/dictionaries';

import type {ArticleTarget} from '../logic/useArticlePage';
import {ArticleView} from './ArticleView';
import {DictionaryTabs} from './DictionaryTabs';

interface Props {
  word: string;
  summaries: ArticleSummary[];
  maxHeight: number;
  onOpen(target: ArticleTarget): void;
}

/** The beginning of one dictionary's article at a time, inside scrolling content. */
export function ArticlePreview({word, summaries, maxHeight, onOpen}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('dictionaries');
  const [selectedId, setSelectedId] = useState<string>();
  const summary =
    summaries.find(({dictionary}) => dictionary.id === selectedId) ??
    summaries[0];
  if (!summary) {
    return null;
  }
  const dictionaryId = summary.dictionary.id;
  return (
    <View style={tw`gap-2`}>
      <DictionaryTabs
        summaries={summaries}
        selectedId={dictionaryId}
        onSelect={setSelectedId}
      >
        <RoundButton
          testID="open-article-button"
          icon={Maximize2}
          iconColor="text-muted"
          label={t('article.open')}
          style={tw`-mr-2.5`}
          onPress={() => onOpen({word, dictionaryId})}
        />
      </DictionaryTabs>
      <ArticleView
        summary={summary}
        word={word}
        maxHeight={maxHeight}
        onOpen={onOpen}
      />
    </View>
  );
}
