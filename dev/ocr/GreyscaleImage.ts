// GreyscaleImage.kt prepares the image in the same way on Android.
import type { Box } from '@/lib/ocr/Box';

export interface RgbaImage {
  /** Four bytes for each pixel. The image is opaque. */
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

interface GreyscaleImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function cropImage(image: GreyscaleImage, { x0, y0, x1, y1 }: Box): GreyscaleImage {
  const [width, height] = [Math.min(x1, image.width) - x0, Math.min(y1, image.height) - y0];
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const offset = (y0 + y) * image.width + x0;
    pixels.set(image.pixels.subarray(offset, offset + width), y * width);
  }
  return { pixels, width, height };
}

/** Only the centre counts, because a screenshot often shows a light card between black margins. */
function hasDarkCenter(image: GreyscaleImage): boolean {
  const [x0, y0] = [Math.floor(image.width / 3), Math.floor(image.height / 3)];
  const { pixels } = cropImage(image, { x0, y0, x1: image.width - x0, y1: image.height - y0 });
  return pixels.reduce((sum, value) => sum + value, 0) / pixels.length < 128;
}

/** Returns dark text on a light background. */
export function toGreyscaleImage({ data, width, height }: RgbaImage): GreyscaleImage {
  const pixels = new Uint8Array(width * height).map(
    (_, index) => (299 * data[4 * index] + 587 * data[4 * index + 1] + 114 * data[4 * index + 2]) / 1000,
  );
  const image = { pixels, width, height };
  return hasDarkCenter(image) ? { ...image, pixels: pixels.map((value) => 255 - value) } : image;
}

export function encodePgm({ pixels, width, height }: GreyscaleImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file;
}
