import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@ui/overlays';
import type {Podcast} from '@core/podcasts';
import {useAccount} from '@core/services';

interface Props {
  podcast: Podcast;
  onRemoved(): void;
  onClose(): void;
}

export function RemovePodcastDialog({podcast, onRemoved, onClose}: Props) {
  const {t} = useTranslation('podcasts');
  const {podcasts} = useAccount();
  const removal = useMutation({
    mutationFn: () => podcasts.removePodcast(podcast.urlKey),
    onSuccess: () => onRemoved(),
  });
  return (
    <Dialog
      title={t('remove.title')}
      message={t('remove.message', {title: podcast.title})}
      confirmLabel={t('remove.confirm')}
      isDestructive
      isConfirming={removal.isPending}
      onConfirm={removal.mutate}
      onCancel={onClose}
    />
  );
}
