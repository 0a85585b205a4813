import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Dialog} from '@ui/overlays';
import {useServices} from '@core/services';

/** Explains a denied file permission, whichever screen picked the file. */
export function FileAccessHost() {
  const {t} = useTranslation();
  const {filePicker} = useServices().platform;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(
    () => filePicker.subscribeToDenials(() => setIsOpen(true)),
    [filePicker],
  );

  if (!isOpen) {
    return null;
  }
  return (
    <Dialog
      title={t('fileAccessDenied.title')}
      message={t('fileAccessDenied.message')}
      confirmLabel={t('openSystemSettings')}
      onConfirm={() => {
        setIsOpen(false);
        void Linking.openSettings();
      }}
      onCancel={() => setIsOpen(false)}
    />
  );
}
