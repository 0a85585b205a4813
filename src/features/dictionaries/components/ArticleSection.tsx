import {View} from 'react-native';

import {ListGroup} from '@ui/components';
import {useTheme} from '@ui/theme';
import {usePushScreen} from '@core/navigation';

import {useArticles} from '../logic/articles';
import {ArticlePreview} from './ArticlePreview';

/** Keeps the content below the article within reach. */
const MAX_ARTICLE_HEIGHT = 160;

/** The imported dictionaries' articles on `word` as a group of a screen, if there are any. */
export function ArticleSection({word}: {word: string}) {
  const {tw} = useTheme();
  const pushScreen = usePushScreen();
  const {data: summaries = []} = useArticles(word);
  if (summaries.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      <View style={tw`px-3.5 pb-3.5`}>
        <ArticlePreview
          word={word}
          summaries={summaries}
          maxHeight={MAX_ARTICLE_HEIGHT}
          onOpen={target => pushScreen('DictionaryArticle', target)}
        />
      </View>
    </ListGroup>
  );
}
