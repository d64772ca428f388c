import { Platform } from 'react-native';

import { buildWord } from '@/lib/ocr/__fixtures__/buildWord';

import { createDeviceTextRecognizer } from './createDeviceTextRecognizer';
import { textRecognitionModule } from './textRecognitionModule';

jest.mock('./textRecognitionModule');

const IMAGE_URI = 'file:///images/card.jpg';
const { runVision, runTesseract } = jest.mocked(textRecognitionModule);
const runNativeRecognizer = Platform.OS === 'ios' ? runVision : runTesseract;

beforeEach(() => {
  runVision.mockReset().mockResolvedValue([]);
  runTesseract.mockReset().mockResolvedValue([[]]);
});

it('reads an image with Vision on iOS and with both Tesseract models on Android', async () => {
  runVision.mockResolvedValueOnce([{ text: 'الساعة ٩', minX: 0, minY: 0, maxX: 1, maxY: 0.1 }]);
  const words = { Arabic: buildWord('الساعة', [300, 400]), digits: buildWord('I:DA', [0, 80]) };
  runTesseract.mockImplementation(async (_uri, _size, { model, regions }) =>
    regions.map(() => [[words[model]]]),
  );

  expect(await createDeviceTextRecognizer().recognizeText(IMAGE_URI)).toEqual({
    status: 'recognized',
    text: Platform.select({ ios: 'الساعة ٩', android: 'الساعة ٨:٣٠' }),
  });
});

it('returns an empty text for an image without words', async () => {
  expect(await createDeviceTextRecognizer().recognizeText(IMAGE_URI)).toEqual({
    status: 'recognized',
    text: '',
  });
});

it.each([
  ['ERR_IMAGE_UNREADABLE', 'unreadable'],
  ['ERR_ARABIC_UNSUPPORTED', 'unsupported'],
])('reports the error code %s as %s', async (code, status) => {
  runNativeRecognizer.mockRejectedValueOnce(Object.assign(new Error('Native failure'), { code }));

  expect(await createDeviceTextRecognizer().recognizeText(IMAGE_URI)).toEqual({ status });
});

it('rejects with any other error', async () => {
  runNativeRecognizer.mockRejectedValueOnce(new Error('Out of memory'));

  await expect(createDeviceTextRecognizer().recognizeText(IMAGE_URI)).rejects.toThrow('Out of memory');
});

it('finishes one image before it starts the next', async () => {
  const recognizer = createDeviceTextRecognizer();

  await Promise.all([recognizer.recognizeText('first'), recognizer.recognizeText('second')]);

  const imageUris = runNativeRecognizer.mock.calls.map(([imageUri]) => imageUri);
  expect(imageUris.join(' ')).toMatch(/^first( first)*( second)+$/);
});
