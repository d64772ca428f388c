import type { Box } from './Box';
import type { OcrLine } from './OcrWord';
import type { TesseractVariables } from './tesseractVariables';

/** The base names of the bundled `.traineddata` files. */
export const TESSERACT_MODELS = ['Arabic', 'digits'] as const;
export type TesseractModel = (typeof TESSERACT_MODELS)[number];

/** A larger image is scaled down to fit, which bounds time and memory. */
export const MAX_IMAGE_SIZE = { width: 1600, height: 3200 };
export const WHOLE_IMAGE: Box = { x0: 0, y0: 0, x1: MAX_IMAGE_SIZE.width, y1: MAX_IMAGE_SIZE.height };

export interface TesseractRequest {
  model: TesseractModel;
  variables: TesseractVariables;
  /** Each region starts inside the image, is clipped to it, and is recognised as a separate image. */
  regions: Box[];
}

/** Runs Tesseract on one image and returns the lines of each region, with boxes relative to the region. */
export type RunTesseract = (request: TesseractRequest) => Promise<OcrLine[][]>;
