import { type Static, Type } from '@sinclair/typebox';
import envSchema from 'env-schema';

import type { KannelOptions } from '../sms/createKannelSmsSender';
import type { AppConfig } from './AppConfig';

const environmentSchema = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  SERVER_SECRET: Type.String({ minLength: 32 }),
  KANNEL_URL: Type.String({ pattern: '^https?://[^\\s/]+/?$' }),
  KANNEL_USERNAME: Type.String({ minLength: 1 }),
  KANNEL_PASSWORD: Type.String({ minLength: 1 }),
  SMS_SENDER_ID: Type.String({ minLength: 1 }),
  HOST: Type.String({ default: '0.0.0.0' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 3000 }),
  LOG_LEVEL: Type.String({ pattern: '^(silent|error|warn|info|debug)$', default: 'info' }),
  TRUSTED_PROXIES: Type.String({ default: '' }),
  REQUESTS_PER_IP_PER_MINUTE: Type.Integer({ minimum: 1, default: 3000 }),
  CODES_PER_IP_PER_HOUR: Type.Integer({ minimum: 1, default: 100 }),
  CODES_PER_DAY: Type.Integer({ minimum: 1, default: 2000 }),
  SIGN_INS_PER_IP_PER_MINUTE: Type.Integer({ minimum: 1, default: 10 }),
});

export interface ServerConfig extends AppConfig {
  databaseUrl: string;
  host: string;
  port: number;
  kannel: KannelOptions;
}

/** Throws an error that names every variable of `environment` that is missing or invalid. */
export function loadConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = envSchema<Static<typeof environmentSchema>>({
    schema: environmentSchema,
    data: environment,
    env: false,
  });

  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    secret: variables.SERVER_SECRET,
    trustedProxies: variables.TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean),
    log: { level: variables.LOG_LEVEL },
    limits: {
      requestsPerIpPerMinute: variables.REQUESTS_PER_IP_PER_MINUTE,
      codesPerIpPerHour: variables.CODES_PER_IP_PER_HOUR,
      codesPerDay: variables.CODES_PER_DAY,
      signInsPerIpPerMinute: variables.SIGN_INS_PER_IP_PER_MINUTE,
    },
    kannel: {
      url: variables.KANNEL_URL,
      username: variables.KANNEL_USERNAME,
      password: variables.KANNEL_PASSWORD,
      senderId: variables.SMS_SENDER_ID,
    },
  };
}
