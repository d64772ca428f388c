import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

function countSecondsUntil(timestamp: number): number {
  return Math.max(0, Math.ceil((timestamp - Date.now()) / 1000));
}

/** Returns the whole seconds until `timestamp`. It reads the clock, so time spent in another app counts. */
export function useCountdown(timestamp: number): number {
  const [secondCount, setSecondCount] = useState(() => countSecondsUntil(timestamp));

  useEffect(() => {
    const timer = setInterval(() => setSecondCount(countSecondsUntil(timestamp)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timestamp]);

  return secondCount;
}
