import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

import { joinVisionObservations } from '@/lib/ocr/joinVisionObservations';
import { readWithTesseract } from '@/lib/ocr/readWithTesseract';
import { MAX_IMAGE_SIZE } from '@/lib/ocr/TesseractRequest';

import type { TextRecognizer } from '../TextRecognizer';
import { textRecognitionModule } from './textRecognitionModule';

async function readText(imageUri: string): Promise<string> {
  if (Platform.OS === 'ios') {
    return joinVisionObservations(await textRecognitionModule.runVision(imageUri, MAX_IMAGE_SIZE.height));
  }
  return readWithTesseract((request) =>
    textRecognitionModule.runTesseract(imageUri, MAX_IMAGE_SIZE, request),
  );
}

export function createDeviceTextRecognizer(): TextRecognizer {
  // One image is decoded at a time, so that a batch does not exhaust memory.
  const mutex = new Mutex();

  return {
    async recognizeText(imageUri) {
      try {
        return { status: 'recognized', text: await mutex.runExclusive(() => readText(imageUri)) };
      } catch (error) {
        const { code } = error as { code?: string };
        if (code === 'ERR_IMAGE_UNREADABLE') return { status: 'unreadable' };
        if (code === 'ERR_ARABIC_UNSUPPORTED') return { status: 'unsupported' };
        throw error;
      }
    },
  };
}
