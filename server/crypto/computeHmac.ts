import { createHmac } from 'node:crypto';

type HmacPurpose = 'phone' | 'code' | 'quota' | 'signing-key';

/** Returns HMAC-SHA256 in base64url. `purpose` separates the digests of equal values with different uses. */
export function computeHmac(secret: string, purpose: HmacPurpose, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
