import {truncateText} from '@phrasetrail/text';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@ui/overlays';

const MAX_NAME_LENGTH = 40;

interface Props {
  name: string;
  message: string;
  onDelete(): Promise<void>;
  onClose(): void;
}

export function DeleteDialog({name, message, onDelete, onClose}: Props) {
  const {t} = useTranslation(['library', 'common']);
  const deletion = useMutation({mutationFn: onDelete, onSuccess: onClose});
  return (
    <Dialog
      isDestructive
      title={t('deleteTitle', {name: truncateText(name, MAX_NAME_LENGTH)})}
      message={message}
      confirmLabel={t('common:delete')}
      isConfirming={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
