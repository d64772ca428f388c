import type { TextRecognitionModule } from '../textRecognitionModule';

/** Finds no text. Enable it with `jest.mock('@/services/device/textRecognitionModule')`. */
export const textRecognitionModule: TextRecognitionModule = {
  runVision: jest.fn(async () => []),
  excludeFromBackup: jest.fn(async () => {}),
  runTesseract: jest.fn(async (_imageUri, _maxSize, { regions }) => regions.map(() => [])),
};
