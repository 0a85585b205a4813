import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@ui/overlays';
import type {Dictionary} from '@core/dictionaries';
import {useAccount} from '@core/services';

interface Props {
  dictionary: Dictionary;
  onClose(): void;
}

export function DeleteDialog({dictionary: {id, name}, onClose}: Props) {
  const {t} = useTranslation(['dictionaries', 'common']);
  const {dictionaries} = useAccount();
  const deletion = useMutation({
    mutationFn: () => dictionaries.deleteDictionary(id),
    onSuccess: onClose,
  });
  return (
    <Dialog
      title={t('delete.title')}
      message={t('delete.message', {name})}
      confirmLabel={t('common:delete')}
      isDestructive
      isConfirming={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
