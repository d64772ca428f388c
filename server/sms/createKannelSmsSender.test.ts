import { createServer, type Server } from 'node:http';

import { listenOnLoopback } from '../../test/server/support/listenOnLoopback';
import { createKannelSmsSender } from './createKannelSmsSender';

let gateway: Server;
let url: string;
let requestUrls: URL[];
/** With null, the gateway never answers. */
let responseStatus: number | null;

function sendSms({ text = 'رمز 123456', timeoutMs = 30_000 } = {}) {
  const sender = createKannelSmsSender({
    url,
    username: 'mawajeeb',
    password: 'p&ss=word',
    senderId: 'Mawajeeb',
    timeoutMs,
  });
  return sender.sendSms({ phoneE164: '+966501234567', text });
}

beforeEach(async () => {
  requestUrls = [];
  responseStatus = 202;
  gateway = createServer((request, response) => {
    requestUrls.push(new URL(`${url}${request.url}`));
    if (responseStatus) response.writeHead(responseStatus).end();
  });
  url = `http://127.0.0.1:${await listenOnLoopback(gateway)}`;
});

afterEach(() => gateway.close().closeAllConnections());

it('requests sendsms with the parameters for Arabic text', async () => {
  await sendSms();

  expect(requestUrls[0].pathname).toBe('/cgi-bin/sendsms');
  expect(Object.fromEntries(requestUrls[0].searchParams)).toEqual({
    username: 'mawajeeb',
    password: 'p&ss=word',
    from: 'Mawajeeb',
    to: '+966501234567',
    text: 'رمز 123456',
    coding: '2',
    charset: 'UTF-8',
  });
});

it.each([200, 403, 503])('rejects status %i', async (status) => {
  responseStatus = status;

  await expect(sendSms()).rejects.toMatchObject({ code: `KANNEL_STATUS_${status}` });
});

it('rejects when the gateway does not answer', async () => {
  responseStatus = null;

  await expect(sendSms({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'KANNEL_TIMEOUT' });
});

it('rejects when the gateway drops the connection', async () => {
  responseStatus = null;
  gateway.on('request', (request) => request.socket.destroy());

  await expect(sendSms()).rejects.toMatchObject({ message: 'fetch failed' });
});

it('does not send a text that Kannel would truncate', async () => {
  await expect(sendSms({ text: 'ز'.repeat(71) })).rejects.toMatchObject({ code: 'KANNEL_TEXT_TOO_LONG' });
  expect(requestUrls).toEqual([]);
});
