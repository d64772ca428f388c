import { useEffect } from 'react';
import { useStore } from 'zustand';

import { type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { MILLISECONDS_PER_MINUTE } from '@/lib/date/localTime';

import { useAppContext } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';

export function useNow(): Date {
  return useStore(useAppContext().clockStore, ({ now }) => now);
}

export function useToday(): LocalDate {
  return useStore(useAppContext().clockStore, ({ now }) => toLocalDate(now));
}

/** Advances the clock store at the start of every minute and on foreground. Mount it once. */
export function useClockUpdates(): void {
  const { clockStore } = useAppContext();
  const now = useNow();

  useForegroundEffect(() => clockStore.setState({ now: new Date() }));

  useEffect(() => {
    const delayMs = MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE);
    const timer = setTimeout(() => clockStore.setState({ now: new Date() }), delayMs);
    return () => clearTimeout(timer);
  }, [clockStore, now]);
}
