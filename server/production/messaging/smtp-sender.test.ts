import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import * as v from 'valibot';
import { expect, onTestFinished, test } from 'vitest';
import { extractCode } from '../../test/sign-in-codes.ts';
import { startTestServer } from '../../test/test-server.ts';
import { createApiClient } from '../../test/test-user.ts';
import { createCodeSender } from './code-sender.ts';
import { messagingEntries } from './settings.ts';

const SHORT_TIMEOUT_MS = 300;
const CREDENTIALS = { SMTP_USER: 'standup', SMTP_PASSWORD: 'secret', SMTP_SECURITY: 'starttls' };

/** Starts a real SMTP server on loopback that records messages and logins. */
async function startSmtpServer(options = {}) {
  const messages = [];
  const logins = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth(login, _session, callback) {
      logins.push(login);
      callback(null, { user: login.username });
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const [headers, ...paragraphs] = (await readText(stream)).split('\r\n\r\n');
      messages.push({ recipients, headers, body: paragraphs.join('\n') });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate or times out resets its connection.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  function createSender(overrides = {}, timeoutMs = undefined) {
    const env = v.parse(v.object(messagingEntries), {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(listener.address().port),
      SMTP_SECURITY: 'none',
      MAIL_FROM: 'Standup <standup@example.com>',
      ...overrides,
    });
    return createCodeSender(env, timeoutMs);
  }
  return { messages, logins, createSender };
}

const sendTestEmail = (sender) => sender.sendEmail('asha@example.com', 'Text', 'Subject');

test('a code delivered through SMTP signs the user in', async () => {
  const { messages, createSender } = await startSmtpServer();
  const server = await startTestServer({ codeSender: createSender() });
  onTestFinished(() => server.stop());
  const { member } = await server.createOrganisation({ member: {} });
  const { signIn } = createApiClient(server.url);

  const { requestId } = await signIn.requestCode({ identifier: member.email });
  const result = await signIn.verifyCode({ requestId, code: extractCode(messages[0].body) });

  expect(messages[0].recipients).toEqual([member.email]);
  expect(result.token).toEqual(expect.any(String));
});

test('a rejected recipient fails the send', async () => {
  const { createSender } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });

  await expect(sendTestEmail(createSender())).rejects.toThrow('No such mailbox');
});

test.each(['onConnect', 'onData'])('a server that hangs in %s times out', async (handlerName) => {
  const { createSender } = await startSmtpServer({ [handlerName]: () => undefined });

  await expect(sendTestEmail(createSender({}, SHORT_TIMEOUT_MS))).rejects.toMatchObject({
    code: 'EABORT',
  });
});

test('the password is not sent to a server without STARTTLS', async () => {
  const { logins, createSender } = await startSmtpServer();

  await expect(sendTestEmail(createSender(CREDENTIALS))).rejects.toThrow('STARTTLS');
  expect(logins).toEqual([]);
});

test('the password is not sent to a server with an untrusted certificate', async () => {
  const { logins, createSender } = await startSmtpServer({ disabledCommands: [] });

  await expect(sendTestEmail(createSender(CREDENTIALS))).rejects.toThrow('certificate');
  expect(logins).toEqual([]);
});

test('a list of addresses is rejected', async () => {
  const { messages, createSender } = await startSmtpServer();

  const send = createSender().sendEmail('asha@example.com,bruno@example.com', 'Text', 'Subject');

  await expect(send).rejects.toThrow();
  expect(messages).toEqual([]);
});

test('a line break in the subject adds no header', async () => {
  const { messages, createSender } = await startSmtpServer();

  await createSender().sendEmail('asha@example.com', 'Text', 'Join Acme\r\nBcc: bruno@example.com');

  expect(messages[0].headers).not.toMatch(/^Bcc:/m);
});
