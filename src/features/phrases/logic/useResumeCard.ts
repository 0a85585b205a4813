import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {setCardSuspended} from '@core/corpus';
import {useAccount} from '@core/services';

/** Returns a function that resumes the suspended Card of a Phrase and offers Undo. */
export function useResumeCard(): (phraseId: string) => void {
  const {t} = useTranslation(['review', 'common']);
  const {database} = useAccount();
  const {mutate: suspendCard} = useMutation({
    mutationFn: (phraseId: string) =>
      setCardSuspended(database, phraseId, true),
  });
  const {mutate: resumeCard} = useMutation({
    mutationFn: (phraseId: string) =>
      setCardSuspended(database, phraseId, false),
    onSuccess: (_, phraseId) =>
      showSnackbar({
        message: t('suspended.resumed'),
        action: {label: t('common:undo'), onPress: () => suspendCard(phraseId)},
      }),
  });
  return resumeCard;
}
