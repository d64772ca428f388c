import { readWithTesseract } from '@/lib/ocr/readWithTesseract';
import type { TextRecognizer } from '@/services/TextRecognizer';

import { createTesseractEngine, type TesseractEngine } from '../../ocr/createTesseractEngine';
import { decodeImageUri } from './decodeImageUri';

/** copyOcrAssets.js fills this directory. */
const ASSET_URL = '/ocr/dist';

/** The WebAssembly core and the models load when the first image is read. */
export function createPreviewTextRecognizer(): TextRecognizer {
  let enginePromise: Promise<TesseractEngine> | undefined;

  return {
    async recognizeText(imageUri) {
      const image = await decodeImageUri(imageUri);
      if (!image) return { status: 'unreadable' };

      enginePromise ??= createTesseractEngine({
        workerPath: `${ASSET_URL}/worker.min.js`,
        corePath: `${ASSET_URL}/tesseract-core-simd-lstm.wasm.js`,
        langPath: ASSET_URL,
      });
      const engine = await enginePromise;
      return { status: 'recognized', text: await readWithTesseract(engine.loadImage(image)) };
    },
  };
}
