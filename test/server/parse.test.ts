import { getOutcome } from './support/apiRequests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

function postParse(body: object | string) {
  return server.app.inject({
    method: 'POST',
    url: '/parse',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

it('returns null for a field that the text lacks', async () => {
  expect((await postParse({ rawText: 'دعوة زواج' })).json()).toMatchObject({
    occasionType: 'wedding',
    date: null,
    venueName: null,
  });
});

it('resolves a relative day against referenceDate', async () => {
  const response = await postParse({ rawText: 'زواج فهد بكرة', referenceDate: '2027-03-10' });

  expect(response.json().date).toBe('2027-03-11');
});

it('defaults referenceDate to the date in the Gulf', async () => {
  jest.setSystemTime(new Date('2027-01-12T22:00:00Z'));

  expect((await postParse({ rawText: 'زواج فهد بكرة' })).json().date).toBe('2027-01-14');
});

it.each([
  {},
  { rawText: '' },
  { rawText: ' \n\u200f\u0000' },
  { rawText: 5 },
  { rawText: ['زواج'] },
  { rawText: 'زواج', referenceDate: '2027-02-30' },
  '{"rawText":',
  'null',
  '',
])('refuses the body %j', async (body) => {
  expect(getOutcome(await postParse(body))).toBe('400 invalid_request');
});

it.each(['0000-01-01', '9999-12-31'])('refuses the implausible referenceDate %s', async (referenceDate) => {
  expect(getOutcome(await postParse({ rawText: 'زواج فهد بكرة', referenceDate }))).toBe(
    '400 invalid_request',
  );
});

it.each([
  [20_000, '200'],
  [20_001, '413 payload_too_large'],
  [200_000, '413 payload_too_large'],
])('answers a text of %i characters with %s', async (length, expectedOutcome) => {
  expect(getOutcome(await postParse({ rawText: 'ز'.repeat(length) }))).toBe(expectedOutcome);
});

it('accepts the longest text written as JSON escapes', async () => {
  expect(getOutcome(await postParse(`{"rawText":"${'\\u0632'.repeat(20_000)}"}`))).toBe('200');
});

it('accepts NUL and a lone surrogate', async () => {
  expect(getOutcome(await postParse({ rawText: 'زواج فهد\u0000\ud800' }))).toBe('200');
});
