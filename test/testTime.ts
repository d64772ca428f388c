/** The current time in every test that does not set its own: Tuesday 12 January 2027, 16:00 in Riyadh. */
export const TEST_NOW = new Date('2027-01-12T16:00+03:00');
