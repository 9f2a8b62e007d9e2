import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import * as v from 'valibot';
import { expect, onTestFinished, test } from 'vitest';
import { createCodeSender } from './code-sender.ts';
import { messagingEntries } from './settings.ts';

const ACCOUNT_SID = `AC${'0'.repeat(32)}`;
const QUEUED = { status: 201, body: { sid: `SM${'0'.repeat(32)}`, status: 'queued' } };
const NO_RESPONSE = null;

function createErrorResponse(status, code, message) {
  return { status, body: { code, message, status } };
}

const RATE_LIMITED = createErrorResponse(429, 20429, 'Too Many Requests');

/** Starts a Twilio-like gateway on loopback that gives `responses` in order. */
async function startGateway(responses, { from = '+12025550100', timeoutMs = undefined } = {}) {
  const requests = [];
  const gateway = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await readText(request)));
    const next = responses[requests.length];
    requests.push({ method: request.method, path: request.url, headers: request.headers, fields });
    if (next === NO_RESPONSE) return;
    response.writeHead(next.status, { 'content-type': 'application/json', ...next.headers });
    response.end(next.text ?? JSON.stringify(next.body));
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());

  const env = v.parse(v.object(messagingEntries), {
    SMS_BASE_URL: `http://127.0.0.1:${gateway.address().port}/`,
    SMS_ACCOUNT_SID: ACCOUNT_SID,
    SMS_AUTH_TOKEN: 'secret',
    SMS_FROM: from,
  });
  const { sendSms } = createCodeSender(env, timeoutMs);
  return { requests, sendTestSms: () => sendSms('+447400123456', 'Café & co: 123456') };
}

test('a message is posted as a form with Basic authentication', async () => {
  const { requests, sendTestSms } = await startGateway([QUEUED]);

  await sendTestSms();

  expect(requests).toMatchObject([
    {
      method: 'POST',
      path: `/2010-04-01/Accounts/${ACCOUNT_SID}/Messages.json`,
      headers: {
        authorization: `Basic ${btoa(`${ACCOUNT_SID}:secret`)}`,
        'content-type': expect.stringContaining('application/x-www-form-urlencoded'),
      },
      fields: {
        To: '+447400123456',
        From: '+12025550100',
        Body: 'Café & co: 123456',
        ValidityPeriod: '600',
      },
    },
  ]);
});

test('a Messaging Service SID replaces the From field', async () => {
  const from = `MG${'a'.repeat(32)}`;
  const { requests, sendTestSms } = await startGateway([QUEUED], { from });

  await sendTestSms();

  expect(requests[0].fields.MessagingServiceSid).toBe(from);
  expect(requests[0].fields).not.toHaveProperty('From');
});

test.each([
  createErrorResponse(400, 21211, "The 'To' number +447400123456 is not a valid phone number."),
  createErrorResponse(401, 20003, 'Authenticate'),
  createErrorResponse(500, 20500, 'Internal Server Error'),
])('status $status fails with its error code and is not retried', async (response) => {
  const { sendTestSms } = await startGateway([response, QUEUED]);

  await expect(sendTestSms()).rejects.toMatchObject({
    message: `The SMS gateway responded with status ${response.status} and error code ${response.body.code}`,
  });
});

test('a 429 is retried', async () => {
  const { requests, sendTestSms } = await startGateway([RATE_LIMITED, QUEUED]);

  await sendTestSms();

  expect(requests[1].fields).toEqual(requests[0].fields);
});

test('the third 429 fails the send', async () => {
  const { sendTestSms } = await startGateway([RATE_LIMITED, RATE_LIMITED, RATE_LIMITED, QUEUED]);

  await expect(sendTestSms()).rejects.toThrow('status 429 and error code 20429');
});

test('a gateway that hangs times out and is not retried', async () => {
  const { sendTestSms } = await startGateway([NO_RESPONSE, QUEUED], { timeoutMs: 300 });

  await expect(sendTestSms()).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('an HTML page with status 200 is not a sent message', async () => {
  const { sendTestSms } = await startGateway([{ status: 200, text: '<h1>Welcome</h1>' }]);

  await expect(sendTestSms()).rejects.toThrow('status 200');
});

test('a redirect is not followed', async () => {
  const redirect = { status: 307, headers: { location: '/moved' }, text: '' };
  const { requests, sendTestSms } = await startGateway([redirect, QUEUED]);

  await expect(sendTestSms()).rejects.toThrow();
  expect(requests).toHaveLength(1);
});
