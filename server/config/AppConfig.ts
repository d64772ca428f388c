export interface AppConfig {
  /** The key of every HMAC, token signature and cookie signature. */
  secret: string;
  /** Addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies: string[];
  /** `stream` defaults to standard output. */
  log: { level: string; stream?: { write(line: string): void } };
  limits: {
    requestsPerIpPerMinute: number;
    codesPerIpPerHour: number;
    codesPerDay: number;
    signInsPerIpPerMinute: number;
  };
}
