const { cpSync } = require('node:fs');
const path = require('node:path');

const MODEL_DIRECTORY = path.join(
  __dirname,
  '../../../modules/text-recognition/android/src/main/assets/tessdata',
);
const SCRIPTS = ['tesseract.js/dist/worker.min.js', 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js'];
/** Expo serves and exports dev/public. Git and the linters ignore every directory named dist. */
const OUTPUT_DIRECTORY = path.join(__dirname, '../../public/ocr/dist');

/** Copies the files that tesseract.js loads by URL, and would otherwise download from a CDN. */
function copyOcrAssets() {
  cpSync(MODEL_DIRECTORY, OUTPUT_DIRECTORY, { recursive: true });
  for (const script of SCRIPTS)
    cpSync(require.resolve(script), path.join(OUTPUT_DIRECTORY, path.basename(script)));
}

module.exports = { copyOcrAssets };
