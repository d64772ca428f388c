import { randomInt } from 'node:crypto';

import { MAX_CODE_ATTEMPT_COUNT, OTP_CODE_LENGTH } from '../../src/lib/api/constants';
import type { SentCode } from '../../src/lib/api/schemas';
import type { Locale } from '../../src/lib/settings/Preferences';
import type { AppDependencies } from '../AppDependencies';
import type { AppConfig } from '../config/AppConfig';
import { otpCodes } from '../db/schema';
import { RequestError } from '../http/RequestError';
import { type Quota, releaseQuotas, reserveQuotas } from '../quotas/reserveQuotas';
import { addSeconds, SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../time/durations';
import { hashCode } from './hashCode';
import type { PhoneIdentity } from './identifyPhone';

const CODE_LIFETIME_SECONDS = 5 * SECONDS_PER_MINUTE;
const RESEND_INTERVAL_SECONDS = 60;
const CODES_PER_PHONE_PER_HOUR = 5;
const CODES_PER_INSTALL_PER_HOUR = 10;

/** Each text must fit in one UCS-2 message of 70 characters. */
const SMS_TEMPLATES: Record<Locale, (code: string) => string> = {
  ar: (code) => `رمز التحقق في مواجيب: ${code}\nلا تشاركه مع أحد.`,
  en: (code) => `Your Mawajeeb code is ${code}\nDo not share it with anyone.`,
};

interface CodeRequest extends PhoneIdentity {
  installId: string | undefined;
  ipAddress: string;
  locale: Locale;
}

/** The longest window comes first, so that a refusal reports the limit that a short wait does not lift. */
function buildQuotas({ phoneHash, installId, ipAddress }: CodeRequest, { limits }: AppConfig): Quota[] {
  const buildHourlyQuota = (key: string, maxCount: number): Quota => ({
    key,
    maxCount,
    windowSeconds: SECONDS_PER_HOUR,
  });
  return [
    { key: 'codes', maxCount: limits.codesPerDay, windowSeconds: SECONDS_PER_DAY },
    buildHourlyQuota(`codes:ip:${ipAddress}`, limits.codesPerIpPerHour),
    ...(installId ? [buildHourlyQuota(`codes:install:${installId}`, CODES_PER_INSTALL_PER_HOUR)] : []),
    buildHourlyQuota(`codes:phone:${phoneHash}`, CODES_PER_PHONE_PER_HOUR),
    {
      key: `codes:resend:${phoneHash}`,
      maxCount: 1,
      windowSeconds: RESEND_INTERVAL_SECONDS,
      errorCode: 'resend_too_soon',
    },
  ];
}

/** Replaces the phone's code. If the gateway fails, no quota is used and the previous code stays valid. */
export async function sendCode(
  { database, smsSender, config }: AppDependencies,
  request: CodeRequest,
): Promise<SentCode> {
  const { phoneE164, phoneHash, locale } = request;
  const reservationId = await database.runTransaction((transaction) =>
    reserveQuotas(transaction, config.secret, buildQuotas(request, config)),
  );

  const code = String(randomInt(10 ** OTP_CODE_LENGTH)).padStart(OTP_CODE_LENGTH, '0');
  try {
    await smsSender.sendSms({ phoneE164, text: SMS_TEMPLATES[locale](code) });
  } catch (error) {
    await releaseQuotas(database.orm, reservationId);
    throw new RequestError('sms_failed', { cause: error });
  }

  const row = {
    phoneHash,
    codeHash: hashCode(config.secret, phoneHash, code),
    attemptsLeft: MAX_CODE_ATTEMPT_COUNT,
    expiresAt: addSeconds(new Date(), CODE_LIFETIME_SECONDS),
  };
  await database.orm
    .insert(otpCodes)
    .values(row)
    .onConflictDoUpdate({ target: otpCodes.phoneHash, set: row });
  return { expiresInSeconds: CODE_LIFETIME_SECONDS, resendAfterSeconds: RESEND_INTERVAL_SECONDS };
}
