import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {
  type BulkChange,
  type BulkResult,
  changePhrases,
  undoBulkSave,
} from '@core/corpus';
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
    mutationFn: ({previousPhrases}: BulkResult) =>
      changePhrases(
        database,
        {action: 'unmarkKnown', phraseIds: previousPhrases.map(({id}) => id)},
        Date.now(),
      ),
  });
  const {mutate: undoSave} = useMutation({
    mutationFn: (result: BulkResult) => undoBulkSave(database, result),
  });

  function showResult(result: BulkResult, action: SelectionAction): void {
    const count = result.previousPhrases.length;
    if (count === 0) {
      showSnackbar({message: t(`selection.${action}.unchanged`)});
      return;
    }
    const undoChange = {
      save: undoSave,
      markKnown: unmarkKnown,
      delete: undefined,
    }[action];
    haptics.trigger('success');
    showSnackbar({
      message: t(`selection.${action}.done`, {count}),
      action: undoChange && {
        label: t('common:undo'),
        onPress: () => undoChange(result),
      },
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
    onSuccess(result, action) {
      showResult(result, action);
      onFinish();
    },
  });
}
