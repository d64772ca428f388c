import { addEventListener } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { subscribeToIncomingShares } from './subscribeToIncomingShares';

const SHARE_URL = 'mawajeeb://dataUrl=mawajeebShareKey#media';

jest.mock('expo-linking', () => ({
  createURL: () => 'mawajeeb://',
  getLinkingURL: () => 'mawajeeb://dataUrl=mawajeebShareKey#media',
  addEventListener: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn(), clearShareIntent: jest.fn() },
}));

const nativeModule = jest.mocked(ShareIntentModule!);
const listener = jest.fn();

/** iOS emits JSON text; Android emits an object. */
function emitShare(value: object) {
  nativeModule.addListener.mock.calls[0][1]({
    value: Platform.OS === 'ios' ? JSON.stringify(value) : value,
  } as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  subscribeToIncomingShares(listener);
});

describe('subscribeToIncomingShares', () => {
  it('requests the share that launched the app', () => {
    expect(nativeModule.getShareIntent.mock.calls).toEqual([[Platform.OS === 'ios' ? SHARE_URL : '']]);
  });

  it.each([
    [SHARE_URL, 1],
    ['mawajeeb://event/1', 0],
  ])('for the later link %s makes %i requests', (url, expectedCount) => {
    nativeModule.getShareIntent.mockClear();

    jest.mocked(addEventListener).mock.calls[0][1]({ url });

    expect(nativeModule.getShareIntent).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    [{ text: 'دعوة' }, { text: 'دعوة' }],
    [
      {
        files: [
          { path: 'file:///a.png', mimeType: 'image/png' },
          { contentUri: 'content://b', filePath: '/b.jpg', mimeType: 'image/jpeg' },
        ],
      },
      { imageUris: ['file:///a.png', 'file:///b.jpg'] },
    ],
  ])('reports %j', (value, expectedShare) => {
    emitShare(value);

    expect(listener).toHaveBeenCalledWith(expectedShare);
  });

  if (Platform.OS === 'android') {
    it('encodes the name of a shared file', () => {
      emitShare({ files: [{ contentUri: 'content://a', filePath: '/100% #1.jpg', mimeType: 'image/jpeg' }] });

      expect(listener).toHaveBeenCalledWith({ imageUris: ['file:///100%25%20%231.jpg'] });
    });
  }

  it('clears a reported share, so that it does not repeat', () => {
    emitShare({ text: 'دعوة' });

    expect(nativeModule.clearShareIntent).toHaveBeenCalledWith('mawajeebShareKey');
  });
});
