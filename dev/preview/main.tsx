import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { getStoredStateQuery } from '@/workflows/loadStoredState';

import { createPreview, type Preview } from './createPreview';
import { PreviewRoot } from './PreviewRoot';

declare global {
  interface Window {
    /** Lets the browser tests and the console do what the dev controls do. */
    preview: Preview;
  }
}

const preview = createPreview();
window.preview = preview;
void preview.context.queryClient.prefetchQuery(getStoredStateQuery(preview.context));

registerRootComponent(() => <PreviewRoot preview={preview} />);
