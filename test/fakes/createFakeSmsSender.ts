import type { SmsMessage, SmsSender } from '../../server/sms/SmsSender';

export interface SentSms extends SmsMessage {
  /** ISO 8601 instant. */
  sentAt: string;
}

export interface FakeSmsSender extends SmsSender {
  /** Newest first. */
  messages: SentSms[];
  isFailing: boolean;
  getLatestCode(phoneE164: string): string;
}

export function createFakeSmsSender(onSend?: (message: SmsMessage) => void): FakeSmsSender {
  const sender: FakeSmsSender = {
    messages: [],
    isFailing: false,

    async sendSms(message) {
      if (sender.isFailing) throw new Error(`Failed to send "${message.text}" to ${message.phoneE164}`);
      sender.messages.unshift({ ...message, sentAt: new Date().toISOString() });
      onSend?.(message);
    },

    getLatestCode(phoneE164) {
      const code = sender.messages.find((message) => message.phoneE164 === phoneE164)?.text.match(/\d+/)?.[0];
      if (!code) throw new Error(`No code was sent to ${phoneE164}`);
      return code;
    },
  };
  return sender;
}
