import {useEffect, useState} from 'react';

function getSecondsUntil(time: number): number {
  return Math.max(Math.ceil((time - Date.now()) / 1000), 0);
}

/** Reads the clock on each tick, so it stays correct while the learner is in their mail app. */
export function useSecondsUntil(time: number): number {
  const [seconds, setSeconds] = useState(() => getSecondsUntil(time));
  useEffect(() => {
    const updateSeconds = () => setSeconds(getSecondsUntil(time));
    updateSeconds();
    const timer = setInterval(updateSeconds, 1000);
    return () => clearInterval(timer);
  }, [time]);
  return seconds;
}
