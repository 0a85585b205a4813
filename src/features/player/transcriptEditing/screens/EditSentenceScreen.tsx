import {useTranslation} from 'react-i18next';

import {
  QueryFallback,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {SentenceForm} from '../components/SentenceForm';
import {StateMessage} from '../components/StateMessage';
import {useInitialSentence} from '../logic/useEditSentence';

export function EditSentenceScreen({route}: ScreenProps<'EditSentence'>) {
  const {t} = useTranslation('transcript');
  const query = useInitialSentence(route.params.sentenceId);
  const sentence = query.data;
  return (
    <Screen testID="edit-sentence-screen">
      <StackHeader title={t('edit.title')} backAction="close" />
      {sentence === undefined && <QueryFallback query={query} />}
      {sentence === null && (
        <ScreenScrollView>
          <StateMessage state="missingSentence" />
        </ScreenScrollView>
      )}
      {sentence && <SentenceForm sentence={sentence} />}
    </Screen>
  );
}
