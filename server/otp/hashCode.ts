import { toLatinDigits } from '../../src/lib/text/digits';
import { computeHmac } from '../crypto/computeHmac';

/** The result is the same for every digit set, and ignores spaces and bidi marks in a pasted `code`. */
export function hashCode(secret: string, phoneHash: string, code: string): string {
  const digits = toLatinDigits(code).replace(/[\s\p{Cf}]/gu, '');
  return computeHmac(secret, 'code', `${phoneHash}:${digits}`);
}
