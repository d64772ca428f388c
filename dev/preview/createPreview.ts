import { storeEvents } from '@test/storeEvents';

import { createAppContext } from '@/createAppContext';
import { toLocalDate } from '@/lib/date/localDate';
import type { Event } from '@/lib/event/Event';
import type { AppContext } from '@/workflows/AppContext';
import { deleteAllData } from '@/workflows/deleteAllData';
import { refreshApp } from '@/workflows/refreshApp';

import { buildSampleEvents } from '../samples/buildSampleEvents';
import { buildSampleText, type SampleName } from '../samples/buildSampleText';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { renderSampleCard } from './renderSampleCard';

export interface Preview {
  context: AppContext;
  services: PreviewServices;
  storeEvents(events: Event[]): Promise<void>;
  loadSampleEvents(): Promise<void>;
  /** Does what a return to the foreground does. */
  reopenApp(): Promise<void>;
  /** Adds the sample to the photo library and reopens the app. */
  addSampleScreenshot(name: SampleName): Promise<void>;
  shareSampleImages(names: SampleName[]): void;
  shareSampleText(name: SampleName): void;
  /** Returns to the state of a fresh install. */
  resetApp(): Promise<void>;
}

async function resetApp(context: AppContext): Promise<void> {
  await deleteAllData(context);
  await context.syncMutex.waitForUnlock();
  localStorage.clear();
  location.assign('/');
}

export function createPreview(): Preview {
  const services = createPreviewServices();
  const context = createAppContext(services);
  const getSampleText = (name: SampleName): string => buildSampleText(name, toLocalDate(new Date()));
  const getSampleImageUri = (name: SampleName): string => renderSampleCard(getSampleText(name));

  return {
    context,
    services,
    storeEvents: (events) => storeEvents(context, events),
    loadSampleEvents: () =>
      storeEvents(
        context,
        buildSampleEvents(toLocalDate(new Date()), context.preferencesStore.getState().locale),
      ),
    reopenApp: () => refreshApp(context),
    async addSampleScreenshot(name) {
      services.photoLibrary.addScreenshot(getSampleImageUri(name));
      await refreshApp(context);
    },
    shareSampleImages: (names) => services.sharing.emitShare({ imageUris: names.map(getSampleImageUri) }),
    shareSampleText: (name) => services.sharing.emitShare({ text: getSampleText(name) }),
    resetApp: () => resetApp(context),
  };
}
