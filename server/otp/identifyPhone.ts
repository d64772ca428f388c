import { parseMobileNumber } from '../../src/lib/tribes/parseMobileNumber';
import { computeHmac } from '../crypto/computeHmac';
import { RequestError } from '../http/RequestError';

export interface PhoneIdentity {
  phoneE164: string;
  /** Identifies the phone in codes and tokens, which must not hold the number. */
  phoneHash: string;
}

/** Throws `invalid_phone` unless `text` is a Gulf mobile number. */
export function identifyPhone(secret: string, text: string): PhoneIdentity {
  const phoneE164 = parseMobileNumber(text);
  if (!phoneE164) throw new RequestError('invalid_phone');
  return { phoneE164, phoneHash: computeHmac(secret, 'phone', phoneE164) };
}
