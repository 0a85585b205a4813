import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {ArticleSection} from '@features/dictionaries';
import {RelatedPhrases} from '@features/network';
import {RoundButton, Screen, StackHeader} from '@ui/components';
import type {ScreenProps} from '@core/navigation';
import {useIsMember} from '@core/services';

import {ContextList} from '../components/ContextList';
import {FavoriteButton} from '../components/FavoriteButton';
import {MissingPhrase} from '../components/MissingPhrase';
import {PhraseCard} from '../components/PhraseCard';
import {canAddToReview, SaveFooter} from '../components/SaveFooter';
import {useDeletePhrase} from '../logic/useDeletePhrase';
import {usePhrase} from '../logic/usePhrase';

export function WordDetailScreen({
  route,
  navigation,
}: ScreenProps<'WordDetail'>) {
  const {t} = useTranslation(['phrases', 'common']);
  const isMember = useIsMember();
  const deletePhrase = useDeletePhrase();
  const query = usePhrase(route.params.phraseId);
  const phrase = query.data;

  if (!phrase) {
    return (
      <Screen testID="word-detail-screen">
        <StackHeader />
        <MissingPhrase query={query} />
      </Screen>
    );
  }
  const openEditor = () =>
    navigation.navigate('EditPhrase', {phraseId: phrase.id});
  const isSnippet = phrase.kind === 'snippet';
  const relatedPhrases = !isSnippet && <RelatedPhrases lemma={phrase.lemma} />;
  return (
    <Screen testID="word-detail-screen">
      <StackHeader>
        <FavoriteButton phrase={phrase} variant="header" />
        <RoundButton
          testID="edit-phrase-button"
          icon={Pencil}
          tone="neutral"
          label={t('edit.title')}
          onPress={openEditor}
        />
        <RoundButton
          testID="delete-phrase-button"
          icon={Trash}
          tone="neutral"
          label={t('common:delete')}
          onPress={() => {
            deletePhrase(phrase);
            navigation.goBack();
          }}
        />
      </StackHeader>
      <ContextList
        phrase={phrase}
        header={
          <>
            <PhraseCard phrase={phrase} onEdit={openEditor} />
            {!isSnippet && <ArticleSection word={phrase.lemma} />}
            {isMember && relatedPhrases}
          </>
        }
        // The members-only notice must not push the sentences down.
        footer={!isMember && relatedPhrases}
      />
      {canAddToReview(phrase) && <SaveFooter phrase={phrase} />}
    </Screen>
  );
}
