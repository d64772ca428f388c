import sharp from 'sharp';

import { MAX_IMAGE_SIZE } from '@/lib/ocr/TesseractRequest';

import type { RgbaImage } from './GreyscaleImage';

/** Decodes an image in Node. `file` is its path or its content. */
export async function decodeImageFile(file: string | Buffer): Promise<RgbaImage> {
  const { data, info } = await sharp(file)
    .autoOrient()
    .resize({ ...MAX_IMAGE_SIZE, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
