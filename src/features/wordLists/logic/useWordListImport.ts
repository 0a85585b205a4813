import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import {
  listWords,
  removeExtension,
  type WordColumns,
  type WordTable,
} from '@core/formats';
import type {PickedFile} from '@core/platform';
import {useAccount, useServices, useSetting} from '@core/services';
import {
  importWordList,
  readWordListFile,
  type WordListState,
} from '@core/wordLists';

export interface WordListFile {
  name: string;
  table: WordTable;
}

type ImportInput = WordListFile & {columns: WordColumns; signal: AbortSignal};

/** Reads a picked file or `incomingFile`, and imports it in `state`. Leaving the screen cancels it. */
export function useWordListImport(
  state: WordListState,
  incomingFile: PickedFile | undefined,
) {
  const navigation = useNavigation();
  const {database} = useAccount();
  const {platform, coreLexicon} = useServices();
  const explanationLanguage = useSetting('explanationLang');
  const [progress, setProgress] = useState(0);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const controllerRef = useRef<AbortController | null>(null);

  const reading = useMutation({
    mutationFn: async (file: PickedFile): Promise<WordListFile> => ({
      name: removeExtension(file.name),
      table: await readWordListFile(platform.files, file),
    }),
    meta: {isErrorHandled: true, job: 'wordList'},
  });
  const importing = useMutation({
    mutationFn: async ({name, table, columns, signal}: ImportInput) =>
      importWordList(database, coreLexicon, {
        ...(await listWords(table, columns, signal)),
        name,
        state,
        explanationLanguage,
        now: Date.now(),
        signal,
        onProgress: setProgress,
      }),
    onSuccess(listId) {
      reading.reset();
      navigation.navigate('WordListResult', {listId});
    },
    onSettled() {
      controllerRef.current = null;
    },
    meta: {isErrorHandled: true, job: 'wordList'},
  });

  function startImport(file: WordListFile, columns: WordColumns) {
    if (!controllerRef.current) {
      controllerRef.current = new AbortController();
      setProgress(0);
      importing.mutate({
        ...file,
        columns,
        signal: controllerRef.current.signal,
      });
    }
  }

  function importIfUnambiguous(file: WordListFile) {
    if (file.table.hasWordHeader) {
      startImport(file, file.table.likelyColumns);
    }
  }

  const {mutate: readFile} = reading;
  const picking = useMutation({
    mutationFn: () => platform.filePicker.pickFile('wordList'),
    onSuccess(file) {
      if (file) {
        importing.reset();
        readFile(file, {onSuccess: importIfUnambiguous});
      }
    },
    meta: {isErrorHandled: true},
  });

  // An incoming file always gets the preview, because the learner has not chosen its state.
  useEffect(() => {
    if (incomingFile) {
      readFile(incomingFile);
    }
  }, [incomingFile, readFile]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const importError = importing.variables?.signal.aborted
    ? null
    : importing.error;
  return {
    pickFile: () => picking.mutate(),
    isReading: picking.isPending || reading.isPending,
    file: reading.data,
    discardFile() {
      reading.reset();
      importing.reset();
    },
    startImport,
    cancelImport: () => controllerRef.current?.abort(),
    /** Null unless an import is running. */
    progress: importing.isPending ? progress : null,
    error: picking.error ?? reading.error ?? importError,
  };
}
