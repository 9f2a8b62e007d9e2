import { expect, onTestFinished, test } from 'vitest';
import { startWebhookReceiver } from '../../../test/webhook-receiver.ts';
import { parseWebhookUrl, postToWebhook } from './webhook.ts';

async function startReceiver() {
  const receiver = await startWebhookReceiver();
  onTestFinished(receiver.stop);
  return receiver;
}

test('an HTTPS URL on an allowed host is accepted in any letter case', () => {
  expect(parseWebhookUrl('https://CHAT.example/hooks/a', ['chat.Example']).host).toBe(
    'chat.example',
  );
});

test.each([
  'https://other.example/hooks/a',
  'https://chat.example.other.example/hooks/a',
  'https://chat.example@other.example/hooks/a',
  'https://chat.example:8443/hooks/a',
  'https://user:password@chat.example/hooks/a',
  'http://chat.example/hooks/a',
  'https://[',
])('%s is rejected when only chat.example is allowed', (url) => {
  expect(() => parseWebhookUrl(url, ['chat.example'])).toThrow(
    expect.objectContaining({ status: 400 }),
  );
});

test('a receiver that hangs times out', async () => {
  const receiver = await startReceiver();
  receiver.respond = () => undefined;

  await expect(postToWebhook(new URL(receiver.url), 'Hello', 50)).rejects.toThrow(
    'did not answer in time',
  );
});

test('a redirect is not followed', async () => {
  const receiver = await startReceiver();
  const redirectTarget = await startReceiver();
  receiver.respond = (response) => response.writeHead(307, { location: redirectTarget.url }).end();

  await expect(postToWebhook(new URL(receiver.url), 'Hello')).rejects.toThrow('redirect');
  expect(redirectTarget.texts).toEqual([]);
});

test('a dropped connection is reported as unreachable', async () => {
  const receiver = await startReceiver();
  receiver.respond = (response) => response.destroy();

  await expect(postToWebhook(new URL(receiver.url), 'Hello')).rejects.toThrow(
    'could not be reached',
  );
});
