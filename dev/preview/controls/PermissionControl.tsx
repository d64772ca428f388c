import type { FakePermissionStore } from '@test/fakes/createFakePermission';
import { type ReactNode, useSyncExternalStore } from 'react';

import type { PermissionStatus } from '@/services/PermissionStatus';

import type { Preview } from '../createPreview';
import { SelectControl } from './SelectControl';

const PERMISSIONS: PermissionStatus[] = ['undetermined', 'granted', 'denied'];

interface PermissionControlProps {
  label: string;
  store: FakePermissionStore;
  preview: Preview;
}

/** Acts like a change in the system settings, followed by a return to the app. */
export function PermissionControl({ label, store, preview }: PermissionControlProps): ReactNode {
  const value = useSyncExternalStore(store.subscribe, () => store.getState().permission);

  const changePermission = (permission: PermissionStatus): void => {
    store.setState({ permission });
    void preview.reopenApp();
  };

  return <SelectControl label={label} options={PERMISSIONS} value={value} onChange={changePermission} />;
}
