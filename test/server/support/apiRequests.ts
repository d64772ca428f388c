import type { InjectOptions, LightMyRequestResponse as Response } from 'fastify';

import type { EntryRequest, Submission, VerificationTokens } from '../../../src/lib/api/schemas';
import { createRange } from '../../../src/lib/collection/createRange';
import type { TestServer } from './setUpTestServer';

export const PHONE = '+966501234567';
export const OTHER_PHONE = '+971501234567';

export function buildPhone(index: number): string {
  return `+${966_550_000_000 + index}`;
}

export function sendCode(
  { app }: TestServer,
  phoneE164 = PHONE,
  options: InjectOptions = {},
): Promise<Response> {
  return app.inject({ method: 'POST', url: '/otp/send', body: { phoneE164 }, ...options });
}

export function verifyCode({ app }: TestServer, code: string, phoneE164 = PHONE): Promise<Response> {
  return app.inject({ method: 'POST', url: '/otp/verify', body: { phoneE164, code } });
}

export async function receiveCode(server: TestServer, phoneE164 = PHONE): Promise<string> {
  await sendCode(server, phoneE164);
  return server.smsSender.getLatestCode(phoneE164);
}

export async function verifyPhone(server: TestServer, phoneE164 = PHONE): Promise<VerificationTokens> {
  const response = await verifyCode(server, await receiveCode(server, phoneE164), phoneE164);
  return response.json();
}

export function postEntry(
  { app }: TestServer,
  token: string,
  { idempotencyKey, ...fields }: Partial<EntryRequest> & { idempotencyKey?: string } = {},
): Promise<Response> {
  return app.inject({
    method: 'POST',
    url: '/entries',
    headers: {
      authorization: `Bearer ${token}`,
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
    body: {
      tribeId: 'sa-otaibah',
      date: '2027-02-04',
      groomFamilyName: 'آل ناصر',
      brideFamilyName: 'آل حمد',
      city: 'الرياض',
      phoneE164: PHONE,
      ...fields,
    },
  });
}

export async function listSubmissions({ app }: TestServer, token: string): Promise<Submission[]> {
  const response = await app.inject({ url: '/submissions', headers: { authorization: `Bearer ${token}` } });
  return response.json();
}

export function getCalendar({ app }: TestServer, month = '2027-02'): Promise<Response> {
  return app.inject({ url: '/entries', query: { tribeId: 'sa-otaibah', month } });
}

/** Returns the status, followed by the error code if there is one: `201` or `409 duplicate_entry`. */
export function getOutcome(response: Response): string {
  return response.statusCode < 400
    ? `${response.statusCode}`
    : `${response.statusCode} ${response.json().code}`;
}

export function sendInParallel(
  count: number,
  sendRequest: (index: number) => Promise<Response>,
): Promise<Response[]> {
  return Promise.all(createRange(0, count - 1).map((index) => sendRequest(index)));
}

export function countOutcomes(responses: Response[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
