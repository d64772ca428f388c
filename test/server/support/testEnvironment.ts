/** Tests that connect replace the two URLs with servers that they start. */
export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.invalid/mawajeeb',
  SERVER_SECRET: 'test-secret-of-at-least-32-characters',
  KANNEL_URL: 'http://kannel.invalid:13013',
  KANNEL_USERNAME: 'mawajeeb',
  KANNEL_PASSWORD: 'kannel-password',
  SMS_SENDER_ID: 'Mawajeeb',
};

export const TEST_ENVIRONMENT = { ...REQUIRED_VARIABLES, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' };
