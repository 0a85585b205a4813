import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {type BulkChange, changePhrases} from '@core/corpus';
import {useCancellableMutation} from '@core/query';
import {useAccount, useServices} from '@core/services';

export type SelectionAction = Exclude<BulkChange['action'], 'unmarkKnown'>;

/** Applies an action to `phraseIds`, and reports how many Phrases it changed. */
export function useBulkChange(
  phraseIds: ReadonlySet<string>,
  onFinish: () => void,
) {
  const {t} = useTranslation(['phrases', 'common']);
  const {database} = useAccount();
  const {haptics} = useServices().platform;

  const {mutate: unmarkKnown} = useMutation({
    mutationFn: (knownIds: string[]) =>
      changePhrases(
        database,
        {action: 'unmarkKnown', phraseIds: knownIds},
        Date.now(),
      ),
  });

  function showResult(changedIds: string[], action: SelectionAction): void {
    const count = changedIds.length;
    if (count === 0) {
      showSnackbar({message: t(`selection.${action}.unchanged`)});
      return;
    }
    const undo = {
      label: t('common:undo'),
      onPress: () => unmarkKnown(changedIds),
    };
    haptics.trigger('success');
    showSnackbar({
      message: t(`selection.${action}.done`, {count}),
      action: action === 'markKnown' ? undo : undefined,
    });
  }

  return useCancellableMutation({
    mutationFn: (action: SelectionAction, options) =>
      changePhrases(
        database,
        {action, phraseIds: [...phraseIds]},
        Date.now(),
        options,
      ),
    onSuccess(changedIds, action) {
      showResult(changedIds, action);
      onFinish();
    },
  });
}
