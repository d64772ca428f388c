export const TEST_REVIEWER = { username: 'reviewer', password: 'mawajeeb-dev-password' };
