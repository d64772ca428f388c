import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Preview } from '../createPreview';
import { CaptureControls } from './CaptureControls';
import { DataControls } from './DataControls';
import { NotificationControls } from './NotificationControls';
import { PhoneControls } from './PhoneControls';
import { TribeControls } from './TribeControls';

/** The width from which preview.css frames the app. */
const MIN_WINDOW_WIDTH = 780;

export function DevControls({ preview }: { preview: Preview }): ReactNode {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;

  return (
    <aside className="preview-controls" lang="en">
      <h1>Dev controls</h1>
      <DataControls preview={preview} />
      <PhoneControls preview={preview} />
      <CaptureControls preview={preview} />
      <TribeControls preview={preview} />
      <NotificationControls preview={preview} />
    </aside>
  );
}
