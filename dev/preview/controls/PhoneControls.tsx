import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../createPreview';
import { PermissionControl } from './PermissionControl';

export function PhoneControls({ preview }: { preview: Preview }): ReactNode {
  const { network, notifications, photoLibrary } = preview.services;
  const { isOnline } = useStore(network.store);

  return (
    <section>
      <h2>Phone</h2>
      <PermissionControl label="Notification permission" store={notifications.store} preview={preview} />
      <PermissionControl label="Photo permission" store={photoLibrary.store} preview={preview} />
      <label>
        Offline
        <input type="checkbox" checked={!isOnline} onChange={() => network.setOnline(!isOnline)} />
      </label>
    </section>
  );
}
