import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PermissionStatus } from '@/services/NotificationService';
import { refreshApp } from '@/workflows/refreshApp';

import type { Preview } from '../createPreview';
import { SelectControl } from './SelectControl';

const PERMISSIONS: PermissionStatus[] = ['undetermined', 'granted', 'denied'];

export function NotificationControls({ preview }: { preview: Preview }): ReactNode {
  const { notifications } = preview.services;
  const { permission, scheduled, presented } = useStore(notifications.store);

  const changePermission = (nextPermission: PermissionStatus): void => {
    notifications.store.setState({ permission: nextPermission });
    void refreshApp(preview.context);
  };

  const items = [
    ...presented.map((notification) => ({ ...notification, time: 'Delivered' })),
    ...scheduled.map((notification) => ({
      ...notification,
      time: new Date(notification.fireAt).toLocaleString('en-GB'),
    })),
  ];

  return (
    <section>
      <h2>Notifications ({scheduled.length} pending)</h2>
      <SelectControl
        label="Notification permission"
        options={PERMISSIONS}
        value={permission}
        onChange={changePermission}
      />
      {items.map(({ id, title, body, path, time }) => (
        <button key={id} className="preview-list-item" onClick={() => notifications.emitTap(path)}>
          <small>{time}</small>
          <strong dir="auto">{title}</strong>
          <span dir="auto">{body}</span>
        </button>
      ))}
    </section>
  );
}
