import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useResumeAfterSignIn} from '@features/billing';
import {getImportErrorMessage} from '@features/sourceFile';
import {throwIfAborted} from '@core/async';
import {ImportError, isSourceLimitError} from '@core/formats';
import {type FileRefusal, importFileGroup, pairFiles} from '@core/media';
import type {FileKind, PickedFile} from '@core/platform';
import {useAccount, useServices, useSessionState} from '@core/services';

import {useConversionOffer} from './useConversionOffer';
import {type ImportOptions, useImportSource} from './useImportSource';

export interface CurrentFile {
  fileName: string;
  fileNumber: number;
  fileCount: number;
  /** Null until the format reports progress. */
  percent: number | null;
}

interface FileFailure {
  fileName?: string;
  message: string;
}

/** Picks files and imports them in order. The screen stays open if any of them is refused. */
export function useImportFiles(folderId: string | null) {
  const {t} = useTranslation('import');
  const {database, importer} = useAccount();
  const isSignedIn = useSessionState().status === 'signedIn';
  const {offer, offerConversion} = useConversionOffer();
  const {filePicker, files} = useServices().platform;
  const {startTask, resetImport, isImporting} = useImportSource(folderId);
  const [currentFile, setCurrentFile] = useState<CurrentFile | null>(null);
  const [failures, setFailures] = useState<FileFailure[]>([]);
  const [importedCount, setImportedCount] = useState(0);
  const [blockedFiles, setBlockedFiles] = useState<PickedFile[]>([]);
  const recordInput = useResumeAfterSignIn(startImport);
  const picker = useMutation({
    mutationFn: (fileKind: FileKind) => filePicker.pickFiles(fileKind),
    meta: {isErrorHandled: true},
  });

  function addFailure({fileName, error}: FileRefusal) {
    const needsSignIn =
      !isSignedIn &&
      error instanceof ImportError &&
      error.code === 'conversionRequired';
    const message = needsSignIn
      ? t('conversion.signInRequired')
      : getImportErrorMessage(t, error);
    setFailures(others => [...others, {fileName, message}]);
  }

  function setProgress(fraction: number) {
    const percent = Math.round(fraction * 100);
    setCurrentFile(file =>
      file && file.percent !== percent ? {...file, percent} : file,
    );
  }

  async function importFiles(
    pickedFiles: PickedFile[],
    options: ImportOptions,
  ) {
    const {groups, unpairedSubtitles} = pairFiles(pickedFiles);
    const message = t('errors.unpairedSubtitles');
    setFailures(unpairedSubtitles.map(({name}) => ({fileName: name, message})));
    let failureCount = unpairedSubtitles.length;
    // One answer applies to every Matroska file of the selection.
    let conversionAnswer: Promise<boolean> | undefined;

    for (const [index, group] of groups.entries()) {
      const fileName = group.file.name;
      setCurrentFile({
        fileName,
        fileNumber: index + 1,
        fileCount: groups.length,
        percent: null,
      });
      const remainingFiles = groups
        .slice(index)
        .flatMap(({file, subtitles}) => [file, ...subtitles]);
      recordInput(remainingFiles);
      let refusals: FileRefusal[];
      try {
        refusals = await importFileGroup({database, files, importer}, group, {
          ...options,
          onReadProgress: fraction =>
            !options.signal?.aborted && setProgress(fraction),
          async confirmConversion({isRequired}) {
            throwIfAborted(options.signal);
            if (!isSignedIn) {
              return false;
            }
            conversionAnswer ??= offerConversion({fileName, isRequired});
            return conversionAnswer;
          },
        });
        setImportedCount(count => count + 1);
      } catch (error) {
        if (isSourceLimitError(error)) {
          setBlockedFiles(remainingFiles);
          throw error;
        }
        refusals = [{fileName, error}];
      }
      throwIfAborted(options.signal);
      refusals.forEach(addFailure);
      failureCount += refusals.length;
    }
    if (failureCount > 0) {
      throw new Error(
        `${failureCount} of ${pickedFiles.length} files were refused`,
      );
    }
  }

  function startImport(pickedFiles: PickedFile[]): void {
    setBlockedFiles([]);
    startTask(options => importFiles(pickedFiles, options));
  }

  function resetFiles() {
    resetImport();
    setBlockedFiles([]);
    setFailures([]);
    setImportedCount(0);
  }

  function pickFiles(fileKind: FileKind) {
    picker.mutate(fileKind, {
      onSuccess(pickedFiles) {
        if (pickedFiles.length > 0) {
          startImport(pickedFiles);
        }
      },
      onError: () => setFailures([{message: t('errors.picker')}]),
    });
  }

  return {
    pickFiles,
    startImport,
    resetFiles,
    isBusy: picker.isPending || isImporting,
    currentFile: isImporting ? currentFile : null,
    conversionOffer: offer,
    failures,
    importedCount,
    /** The files that the Source limit stopped. */
    blockedCount: blockedFiles.length,
    importBlockedFiles: () => startImport(blockedFiles),
  };
}
