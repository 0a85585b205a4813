import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen, StackHeader} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {MissingPhrase} from '../components/MissingPhrase';
import {PhraseForm} from '../components/PhraseForm';
import {usePhrase} from '../logic/usePhrase';

export function EditPhraseScreen({route}: ScreenProps<'EditPhrase'>) {
  const {t} = useTranslation('phrases');
  const query = usePhrase(route.params.phraseId);
  // The form keeps what the learner typed, whatever a sync does to the Phrase.
  const [initialPhrase, setInitialPhrase] = useState(query.data);
  if (!initialPhrase && query.data) {
    setInitialPhrase(query.data);
  }
  return (
    <Screen testID="edit-phrase-screen">
      <StackHeader title={t('edit.title')} backAction="close" />
      {initialPhrase ? (
        <PhraseForm
          initialPhrase={initialPhrase}
          phraseId={query.data?.id ?? null}
        />
      ) : (
        <MissingPhrase query={query} />
      )}
    </Screen>
  );
}
