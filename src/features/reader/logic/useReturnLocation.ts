import {useRef, useState} from 'react';

import type {PageLocation} from '../bridge';

/** After this many moves, the learner has settled where the jump led. */
const MAX_MOVE_COUNT = 6;

/** Remembers the page that the learner left by a link, a search, Contents or the slider. */
export function useReturnLocation() {
  const [location, setLocation] = useState<PageLocation | null>(null);
  const moveCountRef = useRef(0);

  return {
    location,
    clear: () => setLocation(null),

    /** Consecutive jumps keep the first `origin`. */
    recordJump(origin: PageLocation | null): void {
      if (location === null || moveCountRef.current > 1) {
        setLocation(origin);
      }
      moveCountRef.current = 0;
    },

    /** A jump's arrival is a move too. */
    recordMove(): void {
      moveCountRef.current++;
      if (moveCountRef.current > MAX_MOVE_COUNT) {
        setLocation(null);
      }
    },
  };
}
