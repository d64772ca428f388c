import {
  createWorker,
  type ImageLike,
  OEM,
  type Page,
  type Rectangle,
  type WorkerOptions,
} from 'tesseract.js';

import type { Box } from '@/lib/ocr/Box';
import type { OcrLine } from '@/lib/ocr/OcrWord';
import { type RunTesseract, TESSERACT_MODELS } from '@/lib/ocr/TesseractRequest';

import { encodeGreyscaleImage, type RgbaImage } from './encodeGreyscaleImage';

/** Does with tesseract.js, in Node or a browser, what the Android module does with Tesseract. */
export interface TesseractEngine {
  loadImage(image: RgbaImage): RunTesseract;
  terminate(): Promise<void>;
}

function clipToImage({ x0, y0, x1, y1 }: Box, image: RgbaImage): Rectangle {
  const [left, top] = [Math.max(x0, 0), Math.max(y0, 0)];
  return { left, top, width: Math.min(x1, image.width) - left, height: Math.min(y1, image.height) - top };
}

function getLines({ blocks }: Page): OcrLine[] {
  return (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ words }) => words.map(({ text, confidence, bbox }) => ({ text, confidence, box: bbox })));
}

export async function createTesseractEngine(paths: Partial<WorkerOptions>): Promise<TesseractEngine> {
  const options = { ...paths, gzip: false, cacheMethod: 'none' };
  const workers = await Promise.all(
    // Without debug_file, Tesseract writes layout diagnostics to the console as errors.
    TESSERACT_MODELS.map((model) => createWorker(model, OEM.LSTM_ONLY, options, 'debug_file /dev/null')),
  );

  return {
    loadImage(image) {
      // tesseract.js accepts a Uint8Array, which its types omit.
      const file = encodeGreyscaleImage(image) as ImageLike;
      return async ({ model, variables, regions }) => {
        const worker = workers[TESSERACT_MODELS.indexOf(model)];
        const results = await Promise.all(
          regions.map((region) =>
            worker.recognize(file, { ...variables, rectangle: clipToImage(region, image) }, { blocks: true }),
          ),
        );
        return results.map(({ data }) => getLines(data));
      };
    },
    async terminate() {
      await Promise.all(workers.map((worker) => worker.terminate()));
    },
  };
}
