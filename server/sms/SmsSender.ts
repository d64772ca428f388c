export interface SmsMessage {
  phoneE164: string;
  text: string;
}

export interface SmsSender {
  /** Resolves when the gateway has accepted `message`, and rejects otherwise. */
  sendSms(message: SmsMessage): Promise<void>;
}
