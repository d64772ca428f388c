import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { PHONE } from './support/apiRequests';
import { createConsoleClient } from './support/createConsoleClient';
import { listenOnLoopback } from './support/listenOnLoopback';
import { setUpTestServer } from './support/setUpTestServer';
import { TEST_ENVIRONMENT } from './support/testEnvironment';
import { LOOPBACK_ORIGIN, waitForOutput } from './support/waitForOutput';

const server = setUpTestServer();

function buildSpawnOptions(environment = {}) {
  return {
    cwd: path.join(__dirname, '../../server'),
    env: { ...process.env, ...TEST_ENVIRONMENT, DATABASE_URL: server.databaseUrl, ...environment },
    timeout: 50_000,
  };
}

function runScript(scriptArguments: string[], environment = {}) {
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', ...scriptArguments], {
    ...buildSpawnOptions(environment),
    encoding: 'utf8',
  });
}

describe('the production bundle', () => {
  beforeAll(() => void execSync('npm run build', buildSpawnOptions()));

  it('exits and names an invalid variable', () => {
    expect(runScript(['dist/main.js'], { SERVER_SECRET: 'short' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('SERVER_SECRET'),
    });
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const gateway = createServer().unref();
    const environment = { KANNEL_URL: `http://127.0.0.1:${await listenOnLoopback(gateway)}` };
    const child = spawn(process.execPath, ['dist/main.js'], buildSpawnOptions(environment));
    const exit = once(child, 'exit');
    const origin = await waitForOutput(child, LOOPBACK_ORIGIN);
    const response = fetch(`${origin}/otp/send`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ phoneE164: PHONE }),
    });
    const [, gatewayResponse] = await once(gateway, 'request');

    child.kill('SIGTERM');
    await waitForOutput(child, /Shutting down/);
    gatewayResponse.writeHead(202).end();

    expect((await response).status).toBe(200);
    expect(await exit).toEqual([0, null]);
  });
});

describe('reviewers/cli.ts', () => {
  it('creates a reviewer who can sign in with the printed password', async () => {
    const password = runScript(['reviewers/cli.ts', 'create', 'noura'])
      .stdout.replace('Password for noura:', '')
      .trim();
    const client = await createConsoleClient(server);

    const response = await client.submitForm('/console/sign-in', { username: 'noura', password });

    expect(response.headers.location).toBe('/console');
  });

  it.each([
    [['create'], 'Usage:'],
    [['create', 'No Spaces'], 'must match'],
    [['disable', 'unknown'], 'No reviewer has username "unknown"'],
  ])('fails for the arguments %j', (commandArguments, expectedMessage) => {
    expect(runScript(['reviewers/cli.ts', ...commandArguments])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
