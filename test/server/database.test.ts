import { deleteExpiredRows } from '../../server/db/deleteExpiredRows';
import { otpCodes, quotaUses, reviewerSessions } from '../../server/db/schema';
import { countOutcomes, getCalendar, sendCode, sendInParallel } from './support/apiRequests';
import { signInReviewer } from './support/createConsoleClient';
import { advanceClock } from './support/fakeClock';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

it('migrates an empty database from four servers at once', async () => {
  const environment = { DATABASE_URL: await server.createDatabase() };

  const responses = await sendInParallel(4, async () => getCalendar(await server.startServer(environment)));

  expect(countOutcomes(responses)).toEqual({ 200: 4 });
});

it.each([
  [59, { codes: 1, quotaUses: 4, sessions: 1 }],
  [300, { codes: 0, quotaUses: 3, sessions: 1 }],
  [86_400, { codes: 0, quotaUses: 0, sessions: 0 }],
])('deletes the rows that have expired after %i seconds', async (seconds, expectedCounts) => {
  await sendCode(server);
  await signInReviewer(server);
  advanceClock(seconds);

  await deleteExpiredRows(server.database);

  const { orm } = server.database;
  expect({
    codes: await orm.$count(otpCodes),
    quotaUses: await orm.$count(quotaUses),
    sessions: await orm.$count(reviewerSessions),
  }).toEqual(expectedCounts);
});
