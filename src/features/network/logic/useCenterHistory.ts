import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useCallback, useState} from 'react';

import type {TabRoutes} from '@core/navigation';

export type NetworkScreenProps = BottomTabScreenProps<TabRoutes, 'Network'>;

/** The center is a route parameter, so that other screens can set it. */
export function useCenterHistory({route, navigation}: NetworkScreenProps) {
  const lemma = route.params?.lemma;
  const [previousLemmas, setPreviousLemmas] = useState<string[]>([]);
  const replaceCenter = useCallback(
    (nextLemma: string) => navigation.setParams({lemma: nextLemma}),
    [navigation],
  );
  const previousLemma = previousLemmas.at(-1);
  return {
    lemma,
    previousLemma,
    replaceCenter,
    pushCenter(nextLemma: string) {
      if (lemma && lemma !== nextLemma) {
        setPreviousLemmas([...previousLemmas, lemma]);
      }
      replaceCenter(nextLemma);
    },
    popCenter() {
      if (previousLemma) {
        setPreviousLemmas(previousLemmas.slice(0, -1));
        replaceCenter(previousLemma);
      }
    },
  };
}
