import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** A zustand store that is kept as JSON under one storage key. Its state changes only after a successful write. */
export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  loadState(): Promise<void>;
  updateState(changes: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
  resetState(): Promise<void>;
}

export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  defaultState: State,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => defaultState);
  const mutex = new Mutex();

  return {
    ...store,

    loadState: () =>
      mutex.runExclusive(async () => {
        const json = await storage.getItem(key);
        if (json !== null) setState(JSON.parse(json));
      }),

    updateState: (changes) =>
      mutex.runExclusive(async () => {
        const state = store.getState();
        const nextState = { ...state, ...(typeof changes === 'function' ? changes(state) : changes) };
        await storage.setItem(key, JSON.stringify(nextState));
        setState(nextState);
      }),

    resetState: () =>
      mutex.runExclusive(async () => {
        await storage.removeItem(key);
        setState(defaultState, true);
      }),
  };
}
