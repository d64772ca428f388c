/** Every required variable. Tests that connect replace the two URLs with servers that they start. */
export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.invalid/mawajeeb',
  SERVER_SECRET: 'test-secret-of-at-least-32-characters',
  KANNEL_URL: 'http://kannel.invalid:13013',
  KANNEL_USERNAME: 'mawajeeb',
  KANNEL_PASSWORD: 'kannel-password',
  SMS_SENDER_ID: 'Mawajeeb',
};
