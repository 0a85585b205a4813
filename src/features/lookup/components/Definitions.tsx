import type {ExplanationLanguage} from '@phrasetrail/corpus';
import {View} from 'react-native';

import {ArticlePreview} from '@features/dictionaries';
import {useCloseSheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {ArticleSummary} from '@core/dictionaries';
import {usePushScreen} from '@core/navigation';

import {getPlainDefinition} from '../logic/definitions';
import type {Entry} from '../logic/useEntry';
import {Definition} from './Definition';
import {MissingDefinition} from './MissingDefinition';

const MAX_ARTICLE_HEIGHT = 600;

interface Props {
  entry: Entry;
  articles: ArticleSummary[];
  language: ExplanationLanguage;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

/** The imported articles follow the learner's own definition and precede any other. */
export function Definitions({entry, articles, language, ...foldProps}: Props) {
  const {tw} = useTheme();
  const closeSheet = useCloseSheet();
  const pushScreen = usePushScreen();
  const {text, source} = getPlainDefinition(entry, language);
  const definition = text !== '' && (
    <Definition text={text} source={source} {...foldProps} />
  );

  if (articles.length === 0) {
    const isLoading =
      entry.isPhraseLoading || entry.match?.source === 'imported';
    return (
      definition || (
        <MissingDefinition
          status={isLoading ? 'loading' : entry.status}
          onRetry={entry.retry}
        />
      )
    );
  }
  return (
    <>
      {source === 'saved' && definition}
      <View style={tw`-mt-3`}>
        <ArticlePreview
          word={entry.headword}
          summaries={articles}
          maxHeight={MAX_ARTICLE_HEIGHT}
          onOpen={target =>
            closeSheet(() => pushScreen('DictionaryArticle', target))
          }
        />
      </View>
      {source !== 'saved' && definition && (
        <View style={tw`border-t border-divider pt-2`}>{definition}</View>
      )}
    </>
  );
}
