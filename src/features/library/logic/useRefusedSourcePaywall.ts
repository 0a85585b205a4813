import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {listSourcesWhere} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useRequireMembership} from '@core/services';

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

  useEffect(() => {
    if (!sources || hasOpenedRef.current) {
      return;
    }
    // The refusals of an earlier launch keep only the action in their rows.
    const knownIds = (knownIdsRef.current ??= sources.map(({id}) => id));
    const newSource = sources.find(({id}) => !knownIds.includes(id));
    if (newSource && isFocused) {
      hasOpenedRef.current = true;
      void requireMembership({kind: 'refusedSource', title: newSource.title});
    }
  }, [isFocused, requireMembership, sources]);
}
