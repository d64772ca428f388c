import { MAX_IMAGE_SIZE } from '@/lib/ocr/TesseractRequest';

import type { RgbaImage } from '../../ocr/GreyscaleImage';

/** Decodes an image in the browser. Returns null if `imageUri` does not refer to an image. */
export async function decodeImageUri(imageUri: string): Promise<RgbaImage | null> {
  const image = new Image();
  image.src = imageUri;
  try {
    await image.decode();
  } catch {
    return null;
  }

  const scale = Math.min(1, MAX_IMAGE_SIZE.width / image.width, MAX_IMAGE_SIZE.height / image.height);
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}
