import {useTranslation} from 'react-i18next';

import {Button, StackHeader} from '@ui/components';

interface Props {
  title: string;
  isImporting: boolean;
  onCancel(): void;
}

export function ImportFormHeader({title, isImporting, onCancel}: Props) {
  const {t} = useTranslation();
  return (
    <StackHeader title={title}>
      {isImporting && (
        <Button variant="text" label={t('cancel')} onPress={onCancel} />
      )}
    </StackHeader>
  );
}
