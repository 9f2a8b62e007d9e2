import { randomUUID } from 'node:crypto';
import { parseSetupLink } from '@standup/domain/setup-link';
import { describe, expect, test } from 'vitest';
import {
  createAccounts,
  getOutcome,
  listAuditEvents,
  sendWrongPasswords,
} from '../../test/accounts.ts';
import { enableTwoStep } from '../../test/sign-in-codes.ts';
import { captureCommand } from '../../test/capture-command.ts';
import { startSuiteServer } from '../../test/suite-server.ts';
import { createApiClient } from '../../test/test-user.ts';

const server = await startSuiteServer();
const { signIn } = createApiClient(server.url);

const redeemLink = ({ setupLink }) =>
  signIn.redeemSetupLink({ token: parseSetupLink(setupLink).token });

function runCreateOrganisation(overrides = {}) {
  const options = {
    name: 'Acme',
    timezone: 'Europe/London',
    'admin-name': 'Ada Admin',
    'admin-email': `${randomUUID()}@example.com`,
    ...overrides,
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return captureCommand(server, ['create-organisation', ...args]);
}

const runRescueAdmin = (user, ...flags) =>
  captureCommand(server, ['rescue-admin', '--admin', user.email, ...flags]);

describe('create-organisation', () => {
  test('prints a link that signs in the first admin', async () => {
    const { token } = await redeemLink(await runCreateOrganisation());

    expect(await createApiClient(server.url, () => token).me.get()).toMatchObject({
      name: 'Ada Admin',
      role: 'admin',
      organisation: { name: 'Acme', plan: 'pro' },
    });
  });

  test('sets no default password', async () => {
    expect((await redeemLink(await runCreateOrganisation())).hasPassword).toBe(false);
  });

  test('names every missing option', async () => {
    const { exitCode, output } = await captureCommand(server, [
      'create-organisation',
      '--name',
      'Acme',
    ]);

    expect(exitCode).toBe(1);
    expect(output.match(/^--[\w-]+(?=: This option is required)/gm)).toEqual([
      '--timezone',
      '--admin-name',
      '--admin-email',
    ]);
  });

  test.each([
    ['timezone', 'Mars/Olympus'],
    ['admin-email', 'not an address'],
    ['plan', 'gold'],
    ['colour', 'red'],
  ])('rejects --%s %s', async (name, value) => {
    const { exitCode, output } = await runCreateOrganisation({ [name]: value });

    expect(exitCode).toBe(1);
    expect(output.split('\n')[0]).toContain(`--${name}`);
  });

  test('creates nothing if the e-mail address is in use', async () => {
    const { admin } = await createAccounts(server);

    const { exitCode } = await runCreateOrganisation({
      name: 'Duplicate',
      'admin-email': admin.email.toUpperCase(),
    });

    const rows = await server.db
      .selectFrom('organisations')
      .select('id')
      .where('name', '=', 'Duplicate')
      .execute();
    expect({ exitCode, rows }).toEqual({ exitCode: 1, rows: [] });
  });
});

describe('rescue-admin', () => {
  test('signs in a locked admin', async () => {
    const { admin } = await createAccounts(server);
    await sendWrongPasswords(server, admin, 5);

    expect(await getOutcome(redeemLink(await runRescueAdmin(admin)))).toBe('OK');
  });

  test('keeps two-step by default', async () => {
    const { admin } = await createAccounts(server);
    await enableTwoStep(server, admin);

    expect(await redeemLink(await runRescueAdmin(admin))).toEqual({
      challenge: expect.any(String),
    });
  });

  test('turns two-step off with --reset-two-step', async () => {
    const { admin } = await createAccounts(server);
    await enableTwoStep(server, admin);

    const result = await redeemLink(await runRescueAdmin(admin, '--reset-two-step'));

    expect(result.token).toEqual(expect.any(String));
  });

  test('is audited without an actor', async () => {
    const { admin } = await createAccounts(server);

    await runRescueAdmin(admin);

    expect(await listAuditEvents(server, admin)).toEqual([
      { action: 'account.rescued', actorId: null },
    ]);
  });

  test('rejects a user who is not an admin', async () => {
    const { member } = await createAccounts(server);

    expect(await runRescueAdmin(member)).toMatchObject({ exitCode: 1, setupLink: undefined });
  });
});

test('an unknown command prints the usage', async () => {
  const { exitCode, output } = await captureCommand(server, ['create-organization']);

  expect(exitCode).toBe(1);
  expect(output).toContain('Usage:');
});
