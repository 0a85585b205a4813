import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ArticleReader} from '@features/dictionaries';
import {Button, Screen, ScreenFooter, StackHeader} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {LookupSheet} from '../components/LookupSheet';
import {PronounceButton} from '../components/PronounceButton';
import {useStopPronunciationOnBlur} from '../logic/useStopPronunciationOnBlur';

export function DictionaryArticleScreen({
  route,
}: ScreenProps<'DictionaryArticle'>) {
  const {word} = route.params;
  const {t} = useTranslation('dictionaries');
  const [isLookupOpen, setIsLookupOpen] = useState(false);
  useStopPronunciationOnBlur();

  return (
    <Screen testID="dictionary-article-screen" backgroundColor="surface">
      <StackHeader title={word}>
        <PronounceButton text={word} />
      </StackHeader>
      <ArticleReader {...route.params} />
      <ScreenFooter>
        <Button
          variant="secondary"
          icon={BookmarkPlus}
          label={t('article.lookUp')}
          onPress={() => setIsLookupOpen(true)}
        />
      </ScreenFooter>
      {isLookupOpen && (
        <LookupSheet
          target={{text: word, span: [0, word.length]}}
          onClose={() => setIsLookupOpen(false)}
        />
      )}
    </Screen>
  );
}
