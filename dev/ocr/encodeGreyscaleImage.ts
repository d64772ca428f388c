export interface RgbaImage {
  /** Four bytes for each pixel. The image is opaque. */
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** Only the centre counts, because a screenshot often shows a light card between black margins. */
function hasDarkCenter(pixels: Uint8Array, width: number, height: number): boolean {
  let brightnessSum = 0;
  for (let y = Math.floor(height / 3); y < (2 * height) / 3; y++) {
    for (let x = Math.floor(width / 3); x < (2 * width) / 3; x++)
      brightnessSum += pixels[y * width + x] - 128;
  }
  return brightnessSum < 0;
}

/** Returns a PGM file with dark text on a light background. GreyscaleImage.kt does the same on Android. */
export function encodeGreyscaleImage({ data, width, height }: RgbaImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + width * height);
  file.set(header);

  const pixels = file.subarray(header.length);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = (299 * data[4 * index] + 587 * data[4 * index + 1] + 114 * data[4 * index + 2]) / 1000;
  }
  if (hasDarkCenter(pixels, width, height)) pixels.set(pixels.map((value) => 255 - value));
  return file;
}
