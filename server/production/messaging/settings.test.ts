import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createCodeSender } from './code-sender.ts';
import { listMessagingErrors, messagingEntries } from './settings.ts';

const schema = v.object(messagingEntries);

test('an empty environment configures no channel', () => {
  expect(createCodeSender(v.parse(schema, {}))).toEqual({});
});

test('a partly configured channel reports each missing variable', () => {
  expect(listMessagingErrors({ SMTP_HOST: '127.0.0.1', SMS_FROM: '+12025550100' })).toEqual([
    'MAIL_FROM is not set, but SMTP_HOST is',
    'SMS_ACCOUNT_SID is not set, but SMS_FROM is',
    'SMS_AUTH_TOKEN is not set, but SMS_FROM is',
  ]);
});

test('an SMTP password requires encryption', () => {
  const env = { SMTP_USER: 'standup', SMTP_PASSWORD: 'secret', SMTP_SECURITY: 'none' };

  expect(listMessagingErrors(env)).toEqual([
    'SMTP_SECURITY must be starttls or tls when SMTP_PASSWORD is set',
  ]);
});

test('SMS_CODE_TEXT requires the code placeholder', () => {
  const { issues } = v.safeParse(schema, { SMS_CODE_TEXT: 'Your code is ready' });

  expect(issues[0].message).toBe('must contain {code}');
});
