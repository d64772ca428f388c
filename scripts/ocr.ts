import { readWithTesseract } from '@/lib/ocr/readWithTesseract';

import { createTesseractEngine } from '../dev/ocr/createTesseractEngine';
import { decodeImageFile } from '../dev/ocr/decodeImageFile';
import { MODEL_DIRECTORY } from '../dev/ocr/modelDirectory';

async function printImageTexts(imagePaths: string[]): Promise<void> {
  const engine = await createTesseractEngine({ langPath: MODEL_DIRECTORY });
  for (const imagePath of imagePaths) {
    try {
      const text = await readWithTesseract(engine.loadImage(await decodeImageFile(imagePath)));
      console.log(JSON.stringify({ path: imagePath, text }));
    } catch (error) {
      console.error(`Cannot read ${imagePath}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
  await engine.terminate();
}

if (process.argv.length > 2) {
  void printImageTexts(process.argv.slice(2));
} else {
  console.error('Usage: npm run -s ocr -- IMAGE...');
  process.exitCode = 2;
}
