import { createWorker, type ImageLike, OEM, type Page, type WorkerOptions } from 'tesseract.js';

import type { OcrLine } from '@/lib/ocr/OcrWord';
import { type RunTesseract, TESSERACT_MODELS } from '@/lib/ocr/TesseractRequest';

import { cropImage, encodePgm, type RgbaImage, toGreyscaleImage } from './GreyscaleImage';

/** Does with tesseract.js, in Node or a browser, what the Android module does with Tesseract. */
export interface TesseractEngine {
  loadImage(image: RgbaImage): RunTesseract;
  terminate(): Promise<void>;
}

/** Sauvola thresholding fails on a smaller image, and tesseract.js cannot serialise the missing result. */
const MIN_IMAGE_LENGTH = 8;

function getLines({ blocks }: Page): OcrLine[] {
  return (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ words }) => words.map(({ text, confidence, bbox }) => ({ text, confidence, box: bbox })));
}

export async function createTesseractEngine(paths: Partial<WorkerOptions>): Promise<TesseractEngine> {
  // A failed job rejects its promise. Without an errorHandler, it also throws an uncaught exception.
  const options = { ...paths, gzip: false, cacheMethod: 'none', errorHandler: console.error };
  const workers = await Promise.all(
    // Without debug_file, Tesseract writes layout diagnostics to the console as errors.
    TESSERACT_MODELS.map((model) => createWorker(model, OEM.LSTM_ONLY, options, 'debug_file /dev/null')),
  );

  return {
    loadImage(rgbaImage) {
      const image = toGreyscaleImage(rgbaImage);
      return ({ model, variables, regions }) => {
        const worker = workers[TESSERACT_MODELS.indexOf(model)];
        return Promise.all(
          regions.map(async (region) => {
            const regionImage = cropImage(image, region);
            if (Math.min(regionImage.width, regionImage.height) < MIN_IMAGE_LENGTH) return [];
            // tesseract.js accepts a Uint8Array, which its types omit.
            const file = encodePgm(regionImage) as ImageLike;
            const { data } = await worker.recognize(file, variables, { blocks: true });
            return getLines(data);
          }),
        );
      };
    },
    async terminate() {
      await Promise.all(workers.map((worker) => worker.terminate()));
    },
  };
}
