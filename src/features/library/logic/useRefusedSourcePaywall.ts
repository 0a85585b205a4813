import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useStore} from 'zustand';

import {listSourcesWhere} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useAccount, useIsMember, useRequireMembership} from '@core/services';

/** Opens the Paywall when sync has refused a Source and the Library is in view, once for each launch. */
export function useRefusedSourcePaywall(): void {
  const requireMembership = useRequireMembership();
  const isFocused = useIsFocused();
  const knownIdsRef = useRef<string[]>(null);
  const hasOpenedRef = useRef(false);
  const {data: sources} = useDatabaseQuery({
    queryKey: ['library', 'refusedSources'],
    tables: ['sources'],
    read: database => listSourcesWhere(database, 'is_refused'),
  });
  const isMember = useIsMember();
  // The cause of a refusal, such as a refund or full storage, is known only when its sync ends.
  const needsMembership = useStore(
    useAccount().syncEngine.store,
    ({phase, isStorageFull}) =>
      Boolean(sources?.length) &&
      phase !== 'syncing' &&
      !isStorageFull &&
      !isMember,
  );

  useEffect(() => {
    if (!sources || hasOpenedRef.current) {
      return;
    }
    // The refusals of an earlier launch keep only the action in their rows.
    const knownIds = (knownIdsRef.current ??= sources.map(({id}) => id));
    const newSource = sources.find(({id}) => !knownIds.includes(id));
    if (newSource && isFocused && needsMembership) {
      hasOpenedRef.current = true;
      void requireMembership({kind: 'refusedSource', title: newSource.title});
    }
  }, [isFocused, needsMembership, requireMembership, sources]);
}
