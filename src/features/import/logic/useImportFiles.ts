import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getImportErrorMessage} from '@features/sourceFile';
import {throwIfAborted} from '@core/async';
import type {FileKind, PickedFile} from '@core/platform';
import {useAccount, useServices} from '@core/services';

import {type ImportOptions, useImportSource} from './useImportSource';

export interface CurrentFile {
  fileName: string;
  fileNumber: number;
  fileCount: number;
}

interface FileFailure {
  fileName?: string;
  message: string;
}

/** Picks files and imports them in order. The screen stays open if any of them is refused. */
export function useImportFiles(folderId: string | null) {
  const {t} = useTranslation('import');
  const {importer} = useAccount();
  const {filePicker} = useServices().platform;
  const {startTask, resetImport, isImporting} = useImportSource(folderId);
  const [currentFile, setCurrentFile] = useState<CurrentFile | null>(null);
  const [failures, setFailures] = useState<FileFailure[]>([]);
  const [importedCount, setImportedCount] = useState(0);
  const picker = useMutation({
    mutationFn: (fileKind: FileKind) => filePicker.pickFiles(fileKind),
    meta: {isErrorHandled: true},
  });

  async function importFiles(files: PickedFile[], options: ImportOptions) {
    let failureCount = 0;
    for (const [index, input] of files.entries()) {
      const fileName = input.name;
      setCurrentFile({
        fileName,
        fileNumber: index + 1,
        fileCount: files.length,
      });
      try {
        await importer.importSource({input, ...options});
        setImportedCount(count => count + 1);
      } catch (error) {
        throwIfAborted(options.signal);
        const message = getImportErrorMessage(t, error);
        setFailures(others => [...others, {fileName, message}]);
        failureCount += 1;
      }
    }
    if (failureCount > 0) {
      throw new Error(`${failureCount} of ${files.length} files were refused`);
    }
  }

  function resetFiles() {
    resetImport();
    setFailures([]);
    setImportedCount(0);
  }

  function pickFiles(fileKind: FileKind) {
    picker.mutate(fileKind, {
      onSuccess(files) {
        if (files.length > 0) {
          startTask(options => importFiles(files, options));
        }
      },
      onError: () => setFailures([{message: t('errors.picker')}]),
    });
  }

  return {
    pickFiles,
    resetFiles,
    isBusy: picker.isPending || isImporting,
    currentFile: isImporting ? currentFile : null,
    failures,
    importedCount,
  };
}
