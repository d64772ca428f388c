import { formatDigits } from '../../src/lib/text/digits';
import {
  countOutcomes,
  getOutcome,
  OTHER_PHONE,
  receiveCode,
  sendInParallel,
  verifyCode,
} from './support/apiRequests';
import { advanceClock } from './support/fakeClock';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let code: string;
let incorrectCode: string;

beforeEach(async () => {
  code = await receiveCode(server);
  incorrectCode = code === '000000' ? '111111' : '000000';
});

it('returns both tokens for the correct code', async () => {
  expect((await verifyCode(server, code)).json()).toEqual({
    submitToken: expect.any(String),
    statusToken: expect.any(String),
  });
});

it('keeps the phone number out of the token', async () => {
  const { statusToken } = (await verifyCode(server, code)).json();

  expect(JSON.stringify(server.app.jwt.decode(statusToken))).not.toContain('501234567');
});

it('accepts Arabic-Indic digits with a space and a bidi mark', async () => {
  expect(getOutcome(await verifyCode(server, `\u200f${formatDigits(code, 'arabicIndic')} `))).toBe('200');
});

it('counts down three attempts', async () => {
  const sendGuess = async () => (await verifyCode(server, incorrectCode)).json();

  expect([await sendGuess(), await sendGuess(), await sendGuess()]).toMatchObject([
    { code: 'code_incorrect', attemptsLeft: 2 },
    { code: 'code_incorrect', attemptsLeft: 1 },
    { code: 'code_attempts_exhausted', attemptsLeft: 0 },
  ]);
});

it.each([
  [2, '200'],
  [3, '400 code_attempts_exhausted'],
])('answers the correct code after %i incorrect ones with %s', async (guessCount, expectedOutcome) => {
  await sendInParallel(guessCount, () => verifyCode(server, incorrectCode));

  expect(getOutcome(await verifyCode(server, code))).toBe(expectedOutcome);
});

it('gives 20 parallel guesses on two servers three attempts in all', async () => {
  const servers = [server, await server.startServer()];

  const responses = await sendInParallel(20, (index) => verifyCode(servers[index % 2], incorrectCode));

  expect(countOutcomes(responses)).toEqual({ '400 code_incorrect': 2, '400 code_attempts_exhausted': 18 });
});

it('accepts a code once among 20 parallel uses', async () => {
  const responses = await sendInParallel(20, () => verifyCode(server, code));

  expect(countOutcomes(responses)).toEqual({ 200: 1, '400 code_expired': 19 });
});

it.each([
  [299, '200'],
  [300, '400 code_expired'],
])('answers after %i seconds with %s', async (seconds, expectedOutcome) => {
  advanceClock(seconds);

  expect(getOutcome(await verifyCode(server, code))).toBe(expectedOutcome);
});

it('refuses the code for another phone', async () => {
  expect(getOutcome(await verifyCode(server, code, OTHER_PHONE))).toBe('400 code_expired');
});

it('accepts a new code after the attempts ran out', async () => {
  await sendInParallel(3, () => verifyCode(server, incorrectCode));
  advanceClock(60);

  expect(getOutcome(await verifyCode(server, await receiveCode(server)))).toBe('200');
});
