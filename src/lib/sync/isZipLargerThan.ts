import type JSZip from 'jszip';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented, but missing from the package's types. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** Returns the unpacked size of `entry`, or the first count past `maxByteCount`. */
function countEntryBytes(entry: JSZip.JSZipObject, maxByteCount: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('error', reject);
    stream.on('end', () => resolve(byteCount));
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      stream.pause();
      resolve(byteCount);
    });
    stream.resume();
  });
}

/** Measures by unpacking without keeping the bytes, because the sizes that a zip file declares can be false. */
export async function isZipLargerThan(zip: JSZip, maxByteCount: number): Promise<boolean> {
  let remainingByteCount = maxByteCount;
  for (const entry of Object.values(zip.files)) {
    remainingByteCount -= await countEntryBytes(entry, remainingByteCount);
    if (remainingByteCount < 0) return true;
  }
  return false;
}
