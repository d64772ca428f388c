import type { SmsSender } from './SmsSender';

export interface KannelOptions {
  /** The origin of smsbox, such as `http://localhost:13013`. */
  url: string;
  username: string;
  password: string;
  senderId: string;
  timeoutMs?: number;
}

/** Short enough that the app, which waits 10 seconds, receives the failure. */
const DEFAULT_TIMEOUT_MS = 7000;
/** Kannel truncates a longer UCS-2 message and still answers 202. */
const MAX_TEXT_LENGTH = 70;
const UCS2_CODING = '2';

/** The log omits error messages, so `code` identifies the failure there. */
function createKannelError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function createKannelSmsSender(options: KannelOptions): SmsSender {
  const { url, username, password, senderId, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  return {
    async sendSms({ phoneE164, text }) {
      if (text.length > MAX_TEXT_LENGTH) {
        throw createKannelError(
          'KANNEL_TEXT_TOO_LONG',
          `text has length ${text.length}; the maximum is ${MAX_TEXT_LENGTH}`,
        );
      }

      // The URL holds the password, the phone number and the code. It must not reach an error or the log.
      const query = new URLSearchParams({
        username,
        password,
        from: senderId,
        to: phoneE164,
        text,
        coding: UCS2_CODING,
        charset: 'UTF-8',
      });
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(new URL(`/cgi-bin/sendsms?${query}`, url), {
        signal,
        redirect: 'manual',
      }).catch((error: unknown) => {
        throw signal.aborted
          ? createKannelError('KANNEL_TIMEOUT', `Kannel did not answer in ${timeoutMs} ms`)
          : error;
      });
      await response.body?.cancel();

      if (response.status !== 202) {
        throw createKannelError(
          `KANNEL_STATUS_${response.status}`,
          `Kannel answered with status ${response.status}; expected 202`,
        );
      }
    },
  };
}
