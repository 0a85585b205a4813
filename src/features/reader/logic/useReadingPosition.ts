import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {markSourceOpened, savePosition, type Source} from '@core/corpus';
import {useAccount} from '@core/services';

import type {PageLocation} from '../bridge';
import {computeProgress} from './positions';

/**
 * Tracks the visible page and stores the learner's moves. If `isLinked`, nothing
 * is stored until `startReading` is called.
 */
export function useReadingPosition(source: Source, isLinked: boolean) {
  const {database} = useAccount();
  const [isReading, setIsReading] = useState(!isLinked);
  const [location, setLocation] = useState<PageLocation | null>(null);

  const {mutate: markOpened} = useMutation({
    mutationFn: () => markSourceOpened(database, source.id, Date.now()),
  });
  const {mutate: storeLocation} = useMutation({
    mutationFn(target: PageLocation) {
      const progress = computeProgress(source, target);
      const position = {...target.position, progress};
      return savePosition(database, source.id, position, Date.now());
    },
  });

  useEffect(() => {
    if (isReading) {
      markOpened();
    }
  }, [isReading, markOpened]);

  return {
    location,
    isReading,

    updateLocation(nextLocation: PageLocation, isMove: boolean): void {
      setLocation(nextLocation);
      // A Source with one page has no move that could finish it.
      const isOnlyPage =
        source.sections.length === 1 && nextLocation.pageCount === 1;
      if (isReading && (isMove || isOnlyPage)) {
        storeLocation(nextLocation);
      }
    },

    startReading(): void {
      setIsReading(true);
      if (location) {
        storeLocation(location);
      }
    },
  };
}
