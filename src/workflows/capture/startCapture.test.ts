import { freezeSyncTimers } from '@test/createTestPhones';
import { createTestContext, type TestContext } from '@test/createTestServices';
import { BANK_MESSAGE_TEXT, INVITATION_TEXT, SERVER_ERROR } from '@test/factories/apiFixtures';
import { buildEvent } from '@test/factories/buildEvent';

import { isDraft } from '@/lib/capture/CaptureJob';
import { findDraft } from '@/lib/capture/draftQueries';
import type { IncomingShare } from '@/services/SharingService';

import { deleteEvent } from '../events/eventMutations';
import { refreshApp, refreshAppWithRetries } from '../refreshApp';
import { discardDraft, saveDraft } from './draftMutations';
import { parseDraft } from './parseDrafts';
import { startCapture } from './startCapture';

let context: TestContext;
const listDrafts = async () => (await context.captureRepository.listVisibleJobs()).filter(isDraft);
const createImages = (...texts: string[]) => ({
  imageUris: texts.map(context.services.textRecognizer.createImage),
});

async function captureShare(share: IncomingShare) {
  const draftId = await startCapture(context, { ...share, source: 'share' });
  await jest.advanceTimersByTimeAsync(0);
  return draftId;
}

beforeEach(async () => {
  context = await createTestContext();
  freezeSyncTimers();
});

describe('startCapture', () => {
  it('does not filter what the user shares', async () => {
    await captureShare(createImages(BANK_MESSAGE_TEXT));

    expect(await listDrafts()).toMatchObject([{ rawText: BANK_MESSAGE_TEXT }]);
  });

  it('leads a second capture of the same text to the first draft', async () => {
    const firstId = await captureShare({ text: INVITATION_TEXT });

    const secondId = await captureShare(
      createImages(` ${INVITATION_TEXT.replaceAll('\n', '\r\n').replace('٩', '9')}`),
    );

    expect(findDraft(await context.captureRepository.listVisibleJobs(), secondId)?.id).toBe(firstId);
  });

  it('keeps two images of which only the same single word could be read', async () => {
    await captureShare(createImages('دعوة', 'دعوة'));

    expect(await listDrafts()).toHaveLength(2);
  });

  it('refuses text past 20,000 characters without a request', async () => {
    await captureShare({ text: 'ز'.repeat(20_001) });

    expect(await listDrafts()).toMatchObject([{ error: 'textTooLong', rawText: '' }]);
    expect(context.services.apiTransport.listRequests()).toEqual([]);
  });
});

describe('parse retries', () => {
  beforeEach(() => context.services.apiTransport.setError('POST /parse', SERVER_ERROR));

  it('stops after the first attempt and three retries', async () => {
    await captureShare({ text: INVITATION_TEXT });

    for (let launchCount = 0; launchCount < 5; launchCount += 1) await refreshAppWithRetries(context);

    expect(context.services.apiTransport.listRequests()).toHaveLength(4);
    expect(await listDrafts()).toMatchObject([{ error: 'retriesExhausted', rawText: INVITATION_TEXT }]);
  });

  it('does not use a retry on a return to the foreground', async () => {
    await captureShare({ text: INVITATION_TEXT });

    await refreshApp(context);

    expect(await listDrafts()).toMatchObject([{ parseFailureCount: 1 }]);
  });

  it('counts no attempt while offline', async () => {
    context.services.network.setOnline(false);
    await captureShare({ text: INVITATION_TEXT });

    await refreshAppWithRetries(context);

    expect(await listDrafts()).toMatchObject([{ state: 'ocr_done', parseFailureCount: 0 }]);
  });
});

describe('closing a draft', () => {
  it('deletes the image of a discarded draft', async () => {
    await discardDraft(context, await captureShare(createImages(INVITATION_TEXT)));

    expect(context.services.imageStore.images.size).toBe(0);
  });

  it('keeps the image of a saved draft until its event is deleted', async () => {
    const id = await captureShare(createImages(INVITATION_TEXT));
    await saveDraft(context, { id, details: buildEvent() });
    await refreshApp(context);
    expect(context.services.imageStore.images.size).toBe(1);

    await deleteEvent(context, id);

    expect(context.services.imageStore.images.size).toBe(0);
  });

  it('refuses to save a draft a second time', async () => {
    const id = await captureShare({ text: INVITATION_TEXT });
    await saveDraft(context, { id, details: buildEvent() });

    await expect(saveDraft(context, { id, details: buildEvent() })).rejects.toThrow('No open draft');
  });

  it('ignores a parse result that arrives afterwards', async () => {
    await captureShare({ text: INVITATION_TEXT });
    const [draft] = await listDrafts();
    await discardDraft(context, draft.id);

    await parseDraft(context, draft);

    expect(await listDrafts()).toEqual([]);
  });
});
