import { createTestContext, type TestContext } from '@test/createTestServices';
import { BANK_MESSAGE_TEXT, INVITATION_TEXT } from '@test/factories/apiFixtures';
import { suspendCall } from '@test/suspendCall';
import { TEST_NOW } from '@test/testTime';

import { createRange } from '@/lib/collection/createRange';

import { refreshApp } from '../refreshApp';
import { disableAutoCapture, enableAutoCapture } from './autoCapture';
import { discardDraft } from './draftMutations';

let context: TestContext;
const listDrafts = () => context.captureRepository.listVisibleJobs();
const restartApp = async () => refreshApp(await createTestContext(context.services));

function addScreenshot(text: string, offsetMs = 0) {
  const { photoLibrary, textRecognizer } = context.services;
  photoLibrary.addScreenshot(textRecognizer.createImage(text), Date.now() + offsetMs);
}

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers({ now: TEST_NOW });
  await enableAutoCapture(context);
});

describe('auto-capture privacy', () => {
  it('sends only the text, without phone numbers, and the day of capture', async () => {
    addScreenshot(`${INVITATION_TEXT}\nللتواصل ٠٥٠١٢٣٤٥٦٧`);
    jest.setSystemTime(new Date('2027-01-13T08:00'));

    await refreshApp(context);

    const bodies = context.services.apiTransport.listRequests().map(({ body }) => JSON.parse(body ?? ''));
    expect(bodies).toEqual([
      { rawText: expect.not.stringContaining('٠٥٠١٢٣٤٥٦٧'), referenceDate: '2027-01-12', isOcrText: true },
    ]);
  });

  it('makes no request for a bank message', async () => {
    addScreenshot(BANK_MESSAGE_TEXT);

    await refreshApp(context);

    expect(context.services.apiTransport.listRequests()).toEqual([]);
  });

  it('stores neither the text nor the image of a bank message', async () => {
    addScreenshot(BANK_MESSAGE_TEXT);

    await refreshApp(context);

    expect(await context.database.selectRows('SELECT state, rawText FROM captureJobs')).toEqual([
      { state: 'dismissed', rawText: '' },
    ]);
    expect(context.services.imageStore.images.size).toBe(0);
  });

  it('ignores a screenshot from before it was turned on', async () => {
    addScreenshot(INVITATION_TEXT, -5000);

    await refreshApp(context);

    expect(await listDrafts()).toEqual([]);
  });

  it('does not scan what was taken while access was revoked, once it is granted again', async () => {
    context.services.photoLibrary.store.setState({ permission: 'denied' });
    await refreshApp(context);
    addScreenshot(INVITATION_TEXT);
    context.services.photoLibrary.store.setState({ permission: 'granted' });

    await refreshApp(context);

    expect(await listDrafts()).toEqual([]);
  });

  it.each([
    ['the setting is off', () => disableAutoCapture(context)],
    [
      'the permission is revoked',
      () => context.services.photoLibrary.store.setState({ permission: 'denied' }),
    ],
  ])('does not scan while %s', async (_condition, stopAutoCapture) => {
    await stopAutoCapture();
    addScreenshot(INVITATION_TEXT);

    await refreshApp(context);

    expect(await listDrafts()).toEqual([]);
  });
});

describe('auto-capture recovery', () => {
  it('resumes a backlog of 200 screenshots after a kill, with one draft and one notification for each invitation', async () => {
    for (const index of createRange(1, 200))
      addScreenshot(index % 10 === 0 ? `${INVITATION_TEXT} ${index}` : BANK_MESSAGE_TEXT);
    const suspension = suspendCall(context.services.textRecognizer, 'recognizeText', 120);
    await Promise.race([refreshApp(context), suspension]);

    await restartApp();

    expect((await listDrafts()).map(({ state }) => state)).toEqual(Array(20).fill('parsed'));
    expect(context.services.notifications.store.getState().presented).toHaveLength(20);
    expect(context.services.textRecognizer.recognizeText).toHaveBeenCalledTimes(201);
  });

  it.each([
    ['listing', () => suspendCall(context.services.photoLibrary, 'listScreenshots')],
    ['advancing the cursor', () => suspendCall(context.services.keyValueStorage, 'setItem')],
    ['copying', () => suspendCall(context.services.imageStore, 'saveImage')],
    ['parsing', () => suspendCall(context.services.apiTransport, 'sendRequest')],
  ])('gives exactly one parsed draft after a kill while %s', async (_step, suspendStep) => {
    addScreenshot(INVITATION_TEXT);
    await Promise.race([suspendStep(), refreshApp(context)]);

    await restartApp();

    expect(await listDrafts()).toMatchObject([{ state: 'parsed' }]);
  });

  it('does not capture a discarded screenshot again', async () => {
    addScreenshot(INVITATION_TEXT);
    await refreshApp(context);
    await discardDraft(context, (await listDrafts())[0].id);
    jest.setSystemTime(new Date('2027-03-01T08:00'));

    await restartApp();
    await restartApp();

    expect(await listDrafts()).toEqual([]);
  });

  it('still finds new screenshots after one that is dated in the future', async () => {
    addScreenshot(BANK_MESSAGE_TEXT, 86_400_000);
    await refreshApp(context);
    addScreenshot(INVITATION_TEXT);

    await refreshApp(context);

    expect(await listDrafts()).toHaveLength(1);
  });

  it('reads a screenshot that failed to load on several earlier runs', async () => {
    addScreenshot(INVITATION_TEXT);
    const getAssetUri = jest
      .spyOn(context.services.photoLibrary, 'getAssetUri')
      .mockRejectedValue(new Error('Not downloaded'));
    for (let runCount = 0; runCount < 4; runCount += 1) await refreshApp(context);
    getAssetUri.mockRestore();

    await refreshApp(context);

    expect(await listDrafts()).toMatchObject([{ state: 'parsed' }]);
  });

  it('keeps the draft of a screenshot that could not be copied', async () => {
    addScreenshot(INVITATION_TEXT);
    jest.spyOn(context.services.imageStore, 'saveImage').mockRejectedValue(new Error('Disk full'));

    await refreshApp(context);

    expect(await listDrafts()).toMatchObject([{ state: 'parsed', imageId: null }]);
  });

  it('skips an image during which the app was killed three times', async () => {
    addScreenshot(INVITATION_TEXT);
    for (let killCount = 0; killCount < 3; killCount += 1)
      await Promise.race([suspendCall(context.services.textRecognizer, 'recognizeText'), restartApp()]);

    await restartApp();

    expect(await context.database.selectRows('SELECT state FROM captureJobs')).toEqual([
      { state: 'dismissed' },
    ]);
  });
});
