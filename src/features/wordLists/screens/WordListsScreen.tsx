import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ErrorNotice,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import type {ScreenProps} from '@core/navigation';
import {useSharedFiles} from '@core/services';
import type {WordListState} from '@core/wordLists';

import {ImportProgress} from '../components/ImportProgress';
import {IntroCard} from '../components/IntroCard';
import {PastImports} from '../components/PastImports';
import {StateChoice} from '../components/StateChoice';
import {WordListPreview} from '../components/WordListPreview';
import {getErrorMessage} from '../logic/labels';
import {useWordListImport} from '../logic/useWordListImport';

export function WordListsScreen({route}: ScreenProps<'WordLists'>) {
  const {t} = useTranslation('wordLists');
  const [state, setState] = useState<WordListState>('saved');
  const incomingFile = useSharedFiles(route.params?.filesHandle)?.[0];
  const {
    pickFile,
    isReading,
    file,
    discardFile,
    startImport,
    cancelImport,
    progress,
    error,
  } = useWordListImport(state, incomingFile);
  const isImporting = progress !== null;
  const errorMessage = error ? getErrorMessage(t, error) : undefined;
  const stateChoice = <StateChoice selectedState={state} onSelect={setState} />;
  // Back returns to the previous step.
  usePreventRemove(
    useIsFocused() && file !== undefined,
    isImporting ? cancelImport : discardFile,
  );

  return (
    <Screen testID="word-lists-screen">
      <StackHeader title={file?.name ?? t('title')} />
      {isImporting && (
        <ImportProgress progress={progress} onCancel={cancelImport} />
      )}
      {!isImporting && file && (
        <WordListPreview
          table={file.table}
          errorMessage={errorMessage}
          onImport={columns => startImport(file, columns)}
        >
          {stateChoice}
        </WordListPreview>
      )}
      {!isImporting && !file && (
        <>
          <ScreenScrollView>
            <IntroCard />
            {stateChoice}
            <PastImports />
          </ScreenScrollView>
          <ScreenFooter>
            <ErrorNotice message={errorMessage} />
            <Button
              testID="pick-word-list-button"
              icon={FileUp}
              label={t('pickFile')}
              isLoading={isReading}
              onPress={pickFile}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
