import {useTranslation} from 'react-i18next';

import {Dialog} from './Dialog';

interface Props {
  onDiscard(): void;
  onKeepEditing(): void;
}

/** Asks for confirmation before unsaved input is discarded. */
export function DiscardDialog({onDiscard, onKeepEditing}: Props) {
  const {t} = useTranslation();
  return (
    <Dialog
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
