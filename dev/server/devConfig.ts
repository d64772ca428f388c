import type { AppConfig } from '../../server/config/AppConfig';

/** Parallel browser tests all come from one address. */
const SHARED_LIMIT = 100_000;

export const DEV_CONFIG: AppConfig = {
  // A constant, so that tokens and sessions survive a restart.
  secret: 'development-secret-that-protects-nothing',
  trustedProxies: [],
  log: { level: 'error' },
  limits: {
    requestsPerIpPerMinute: SHARED_LIMIT,
    codesPerIpPerHour: SHARED_LIMIT,
    codesPerDay: SHARED_LIMIT,
    signInsPerIpPerMinute: SHARED_LIMIT,
  },
};
