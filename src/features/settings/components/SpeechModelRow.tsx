import {useMutation} from '@tanstack/react-query';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {formatFileSize} from '@features/sourceFile';
import {ListGroup, ListRow, RoundButton} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useAccount, useServices} from '@core/services';

/** Shows the local speech model once it is on the phone. */
export function SpeechModelRow() {
  const {t} = useTranslation('settings');
  const {speechModel} = useServices();
  const state = useStore(speechModel.store);
  const isInUse = useStore(
    useAccount().localTranscriber.store,
    transcriptions => Object.keys(transcriptions).length > 0,
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const removal = useMutation({
    mutationFn: () => speechModel.remove(),
    onSuccess: closeDialog,
  });
  if (state.status !== 'ready') {
    return null;
  }
  const size = formatFileSize(state.sizeBytes);
  return (
    <>
      <ListGroup>
        <ListRow
          testID="speech-model-row"
          icon={AudioLines}
          tone="yellow"
          label={t('speechModel.label')}
          description={t(isInUse ? 'speechModel.inUse' : 'speechModel.idle', {
            size,
          })}
          accessory={
            !isInUse && (
              <RoundButton
                icon={Trash}
                iconColor="text-muted"
                label={t('speechModel.remove')}
                onPress={() => setIsDialogOpen(true)}
              />
            )
          }
        />
      </ListGroup>
      {isDialogOpen && (
        <Dialog
          title={t('speechModel.removalTitle')}
          message={t('speechModel.removalMessage', {size})}
          confirmLabel={t('speechModel.confirmRemoval')}
          isConfirming={removal.isPending}
          onConfirm={removal.mutate}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
