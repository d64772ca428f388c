import type { InjectOptions, LightMyRequestResponse as Response } from 'fastify';

import { createReviewer } from '../../../server/reviewers/reviewerAccounts';
import type { TestServer } from './setUpTestServer';

export const PASSWORD = 'correct horse battery';

export interface ConsoleClient {
  cookies: Record<string, string>;
  getPage(url: string): Promise<Response>;
  /** Adds the CSRF token of the last page that had one, unless `fields` has `_csrf`. */
  submitForm(url: string, fields?: Record<string, string>): Promise<Response>;
  followRedirect(response: Response): Promise<Response>;
}

/** Returns a client that keeps cookies like a browser and has opened the sign-in page. */
export async function createConsoleClient({ app }: TestServer, headers = {}): Promise<ConsoleClient> {
  const cookies: Record<string, string> = {};
  let csrfToken = '';

  async function sendRequest(options: InjectOptions) {
    const response = await app.inject({ ...options, cookies, headers: { ...headers, ...options.headers } });
    for (const { name, value } of response.cookies) cookies[name] = value;
    csrfToken = response.body.match(/name="_csrf" value="(.+?)"/)?.[1] ?? csrfToken;
    return response;
  }

  await sendRequest({ url: '/console/sign-in' });
  return {
    cookies,
    getPage: (url) => sendRequest({ url }),
    followRedirect: (response) => sendRequest({ url: response.headers.location }),
    submitForm: (url, fields) =>
      sendRequest({
        method: 'POST',
        url,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams({ _csrf: csrfToken, ...fields }).toString(),
      }),
  };
}

/** Creates a reviewer and returns a client that is signed in, with the console in English. */
export async function signInReviewer(server: TestServer, username = 'noura'): Promise<ConsoleClient> {
  await createReviewer(server.database, { username, password: PASSWORD });
  const client = await createConsoleClient(server);
  await client.submitForm('/console/sign-in', { username, password: PASSWORD });
  await client.getPage('/console?locale=en');
  return client;
}
