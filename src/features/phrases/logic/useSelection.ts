import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {listPhraseIds, type PhraseQuery} from '@core/corpus';
import {useBackAction} from '@core/navigation';
import {useAccount, useServices} from '@core/services';

interface SelectionState {
  phraseIds: ReadonlySet<string>;
  /** Identifies the query whose matches "Select all" added, until the next change. */
  completeQueryKey?: string;
}

export type Selection = ReturnType<typeof useSelection>;

/** Holds the selected Phrases. They stay selected when the search or the filters change. */
export function useSelection(query: PhraseQuery) {
  const {database} = useAccount();
  const {haptics} = useServices().platform;
  const [state, setState] = useState<SelectionState | null>(null);
  const queryKey = JSON.stringify(query);
  const stopSelecting = () => setState(null);
  useBackAction(state !== null, stopSelecting);

  const togglePhrase = useCallback(
    (phraseId: string) => {
      haptics.trigger('selection');
      setState(current => {
        const phraseIds = new Set(current?.phraseIds);
        if (!phraseIds.delete(phraseId)) {
          phraseIds.add(phraseId);
        }
        return {phraseIds};
      });
    },
    [haptics],
  );

  const {mutate: selectAll} = useMutation({
    async mutationFn() {
      const matchingIds = await listPhraseIds(database, query);
      setState(
        current =>
          current && {
            phraseIds: new Set([...current.phraseIds, ...matchingIds]),
            completeQueryKey: queryKey,
          },
      );
    },
  });

  return {
    /** Null outside selection mode. */
    phraseIds: state?.phraseIds ?? null,
    isAllSelected: state?.completeQueryKey === queryKey,
    /** This and `togglePhrase` enter selection mode. */
    selectNone: () => setState({phraseIds: new Set()}),
    togglePhrase,
    selectAll,
    stopSelecting,
  };
}
