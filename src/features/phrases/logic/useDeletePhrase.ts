import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {
  commitPhraseDeletion,
  deletePhrase,
  type Phrase,
  undoPhraseDeletion,
} from '@core/corpus';
import {useAccount} from '@core/services';

import {getShortText} from './excerpt';

/** Returns a function that deletes a Phrase and offers Undo, which outlives the screen. */
export function useDeletePhrase(): (phrase: Phrase) => void {
  const {t} = useTranslation(['phrases', 'common']);
  const {database} = useAccount();
  const undoablePhraseIds = useRef(new Set<string>()).current;

  const resolution = useMutation({
    mutationFn({id, isUndone}: {id: string; isUndone: boolean}) {
      return isUndone
        ? undoPhraseDeletion(database, id)
        : commitPhraseDeletion(database, id);
    },
    onMutate: ({id}) => undoablePhraseIds.delete(id),
  });

  function offerUndo(phrase: Phrase): void {
    const {id} = phrase;
    // After a double tap, a second snackbar would expire the first and commit the deletion.
    if (undoablePhraseIds.has(id)) {
      return;
    }
    undoablePhraseIds.add(id);
    showSnackbar({
      message: t('deleted', {text: getShortText(phrase)}),
      action: {
        label: t('common:undo'),
        onPress: () => resolution.mutate({id, isUndone: true}),
      },
      onExpire: () => resolution.mutate({id, isUndone: false}),
    });
  }

  return useMutation({
    async mutationFn(phrase: Phrase) {
      await deletePhrase(database, phrase.id);
      offerUndo(phrase);
    },
  }).mutate;
}
