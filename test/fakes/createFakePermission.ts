import type { PermissionStatus } from '@/services/PermissionStatus';

export interface FakePermissionState {
  permission: PermissionStatus;
  /** The user's answer to the next system prompt. */
  promptResult: PermissionStatus;
}

/** The part of a fake's zustand store that holds a permission. */
export interface FakePermissionStore {
  getState(): FakePermissionState;
  setState(changes: Partial<FakePermissionState>): void;
  subscribe(listener: (state: FakePermissionState) => void): () => void;
}

export function createFakePermission(store: FakePermissionStore) {
  return {
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = store.getState();
      if (permission === 'undetermined') store.setState({ permission: promptResult });
      return store.getState().permission;
    },
  };
}
