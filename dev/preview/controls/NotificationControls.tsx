import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../createPreview';

export function NotificationControls({ preview }: { preview: Preview }): ReactNode {
  const { notifications } = preview.services;
  const { scheduled, presented } = useStore(notifications.store);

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
