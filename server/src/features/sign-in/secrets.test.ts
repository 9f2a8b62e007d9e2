import { parseSetupLink } from '@standup/domain/setup-link';
import { sql } from 'kysely';
import { pino } from 'pino';
import { beforeAll, expect, test, vi } from 'vitest';
import { createAccounts, getOutcome } from '../../../test/accounts.ts';
import {
  enableTwoStep,
  extractCode,
  generateTotpCode,
  getLatestCode,
} from '../../../test/sign-in-codes.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createApiClient, PASSWORD } from '../../../test/test-user.ts';

const logLines = [];
const logger = pino(
  { level: 'trace', base: null, timestamp: false },
  { write: (line) => logLines.push(line) },
);
const server = await startSuiteServer({ logger });
let secrets;

/** Runs every sign-in method, with failures, and collects each secret that it involves. */
beforeAll(async () => {
  const { signIn } = createApiClient(server.url);
  const { member, admin } = await createAccounts(server);
  const { key, recoveryCodes } = await enableTwoStep(server, member);
  const { url } = await admin.api.invitations.issueSetupLink({ id: member.id });
  const { challenge } = await signIn.password({ identifier: member.email, password: PASSWORD });
  const totpCode = generateTotpCode(server, key);
  const { token } = await signIn.verifyTwoStep({ challenge, code: totpCode });
  const pending = await signIn.password({ identifier: member.email, password: PASSWORD });
  await signIn.requestCode({ identifier: member.email });

  const sendSms = vi
    .spyOn(server.inbox, 'sendSms')
    .mockImplementation((_to, text) => Promise.reject(new Error(`Rejected: ${text}`)));
  await getOutcome(signIn.requestCode({ identifier: member.phone }));
  await fetch(`${server.url}/auth/password`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": "${PASSWORD}"`,
  });

  secrets = [
    PASSWORD,
    key,
    totpCode,
    token,
    pending.challenge,
    parseSetupLink(url).token,
    getLatestCode(server, member.email),
    extractCode(sendSms.mock.lastCall[1]),
    ...recoveryCodes.flatMap((code) => [code, code.replaceAll('-', '')]),
  ];
});

const findSecrets = (text) =>
  secrets.filter((secret) => new RegExp(`(?<!\\w)${secret}(?!\\w)`).test(text));

async function dumpTable({ schema, name }) {
  return (await sql`select * from ${sql.id(schema, name)}`.execute(server.db)).rows;
}

test('a failed send is logged', () => {
  expect(logLines.join()).toContain('Sending a one-time code failed');
});

test('no secret reaches the log', () => {
  expect(findSecrets(logLines.join())).toEqual([]);
});

test('no secret is stored as plaintext', async () => {
  const tables = await server.db.introspection.getTables();

  expect(findSecrets(JSON.stringify(await Promise.all(tables.map(dumpTable))))).toEqual([]);
});

test('passwords are stored as Argon2id', async () => {
  const [credentials] = await dumpTable({ schema: 'public', name: 'credentials' });

  expect(credentials.password_hash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
});
