import path from 'node:path';

/** The directory of the Tesseract models that the Android app bundles. */
export const MODEL_DIRECTORY = path.join(
  __dirname,
  '../../modules/text-recognition/android/src/main/assets/tessdata',
);
