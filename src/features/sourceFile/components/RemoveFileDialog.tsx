import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@ui/overlays';
import type {SourceSummary} from '@core/corpus';
import {useAccount} from '@core/services';

/** Names what remains of the file after its removal from this phone. */
function getRemovalKind({isFileUploaded, mediaLink}: SourceSummary) {
  if (isFileUploaded) {
    return 'uploaded';
  }
  return mediaLink ? 'linked' : 'onlyCopy';
}

interface Props {
  source: SourceSummary;
  onClose(): void;
}

export function RemoveFileDialog({source, onClose}: Props) {
  const {t} = useTranslation('sourceFile');
  const {sourceFiles} = useAccount();
  const removal = useMutation({
    mutationFn: () => sourceFiles.removeFile(source.id),
    onSuccess: onClose,
  });
  const kind = getRemovalKind(source);
  const isOnlyCopy = kind === 'onlyCopy';
  return (
    <Dialog
      isDestructive={isOnlyCopy}
      title={t(isOnlyCopy ? 'removal.onlyCopyTitle' : 'removal.title')}
      message={t(`removal.${kind}`, {title: source.title})}
      confirmLabel={t('removal.confirm')}
      isConfirming={removal.isPending}
      onConfirm={removal.mutate}
      onCancel={onClose}
    />
  );
}
