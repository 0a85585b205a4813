import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@ui/overlays';
import {deleteSource} from '@core/corpus';
import {findRefusedPdf} from '@core/pdf';
import {useDatabaseQuery} from '@core/query';
import {useAccount, useServices} from '@core/services';

/** Tells why the server could not read an imported PDF, and then deletes its Source. */
export function RefusedPdfDialog() {
  const {t} = useTranslation('pdf');
  const {database} = useAccount();
  const {files} = useServices().platform;
  const isFocused = useIsFocused();
  const {data: refusal} = useDatabaseQuery({
    queryKey: ['library', 'refusedPdf'],
    tables: ['sources'],
    read: findRefusedPdf,
  });
  const deletion = useMutation({
    mutationFn: (sourceId: string) => deleteSource(database, files, sourceId),
  });

  if (!refusal || !isFocused) {
    return null;
  }
  return (
    <Dialog
      title={t('refusal.title')}
      message={t(`refusal.${refusal.code}`, {title: refusal.title})}
      confirmLabel={t('refusal.confirm')}
      isConfirming={deletion.isPending}
      onConfirm={() => deletion.mutate(refusal.sourceId)}
    />
  );
}
