import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import type {PdfDocumentInfo, PdfLoadError} from '@core/platform';
import {useAccount} from '@core/services';

import {useStoredPasswordQuery} from './queries';

export type PdfDocumentState = ReturnType<typeof usePdfDocument>;

/** Tracks the loading of a PdfView. A typed password is stored once it has opened the file. */
export function usePdfDocument(sourceId: string) {
  const {pdfPasswords} = useAccount();
  const storedPassword = useStoredPasswordQuery(sourceId).data;
  const [typedPassword, setTypedPassword] = useState<string | null>(null);
  const [info, setInfo] = useState<PdfDocumentInfo | null>(null);
  /** Stays set during the next attempt, so that the password form stays mounted. */
  const [error, setError] = useState<PdfLoadError | null>(null);
  const [isLoading, setIsLoading] = useState(true);
  const [loadCount, setLoadCount] = useState(0);
  const {mutate: storePassword} = useMutation({
    mutationFn: (password: string) =>
      pdfPasswords.setPassword(sourceId, password),
  });

  function reloadView(): void {
    setIsLoading(true);
    setLoadCount(count => count + 1);
  }

  return {
    info,
    error,
    isLoading,
    /** The key of the PdfView. */
    loadCount,
    /** Undefined until the keychain is read. */
    password: typedPassword ?? storedPassword,
    hasTypedPassword: typedPassword !== null,
    reloadView,

    submitPassword(password: string): void {
      setTypedPassword(password);
      reloadView();
    },

    handleLoad(loadedInfo: PdfDocumentInfo): void {
      if (error && typedPassword !== null) {
        storePassword(typedPassword);
      }
      setInfo(loadedInfo);
      setError(null);
      setIsLoading(false);
    },

    handleError(loadError: PdfLoadError): void {
      setError(loadError);
      setIsLoading(false);
    },
  };
}
