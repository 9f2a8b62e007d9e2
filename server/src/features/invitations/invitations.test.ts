import { randomUUID } from 'node:crypto';
import { parseSetupLink } from '@standup/domain/setup-link';
import { HOUR } from '@standup/domain/time';
import { describe, expect, test } from 'vitest';
import {
  advanceClock,
  countOutcomes,
  createAccounts,
  getOutcome,
  listAuditEvents,
  openDeviceSession,
  sendWrongPasswords,
} from '../../../test/accounts.ts';
import { enableTwoStep, listMessages } from '../../../test/sign-in-codes.ts';
import { countStatements } from '../../../test/count-statements.ts';
import { replaceSender } from '../../../test/replace-sender.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createApiClient, PASSWORD } from '../../../test/test-user.ts';
import { invitationJobs } from './jobs.ts';
import { revokeSignInSecrets, sendInvitations } from './service.ts';

const server = await startSuiteServer();
const { signIn } = createApiClient(server.url);

const sendPassword = (user) => signIn.password({ identifier: user.email, password: PASSWORD });

describe('an invitation', () => {
  test('links to the sign-in screen with the address filled in', async () => {
    const { member } = await createAccounts(server);

    await sendInvitations(server.createScope(), [member.id]);
    await server.runJobs();

    expect(listMessages(server, member.email)[0].text).toContain(
      `${server.url}/sign-in?invited=${encodeURIComponent(member.email)}`,
    );
  });

  test('goes by SMS if e-mail is not configured', async () => {
    const { member, admin } = await createAccounts(server);
    replaceSender(server, { sendEmail: undefined });

    await admin.api.invitations.resend({ id: member.id });
    await server.runJobs();

    expect(listMessages(server, member.phone)[0].text).toContain('Join Example on Standup');
  });

  test('cannot be resent without a channel', async () => {
    const { member, admin } = await createAccounts(server);
    replaceSender(server, { sendEmail: undefined, sendSms: undefined });

    expect(await getOutcome(admin.api.invitations.resend({ id: member.id }))).toBe('NO_CHANNEL');
  });

  test('is dropped if the user is deactivated while it is queued', async () => {
    const { member, admin } = await createAccounts(server);
    await admin.api.invitations.resend({ id: member.id });

    await admin.api.people.deactivate({ id: member.id });
    await server.runJobs();

    expect(listMessages(server, member.email)).toEqual([]);
  });

  test('does not fail its job, which would be retried, after an SMS timeout', async () => {
    const { member } = await createAccounts(server);
    const sendSms = () => Promise.reject(new DOMException('Timed out', 'TimeoutError'));
    replaceSender(server, { sendEmail: undefined, sendSms });

    const jobRun = invitationJobs[0].run(server.createScope(), {
      userId: member.id,
      kind: 'invitation',
    });

    await expect(jobRun).resolves.toBeUndefined();
  });

  test('is queued for many users with one statement', async () => {
    const userIds = Array.from({ length: 500 }, () => randomUUID());
    const db = await server.db.startTransaction().execute();

    const statementCount = await countStatements(() =>
      sendInvitations({ ...server.createScope(), db }, userIds),
    );
    await db.rollback().execute();

    expect(statementCount).toBe(1);
  });
});

describe('a setup link', () => {
  async function createMemberWithLink() {
    const { member, admin } = await createAccounts(server, { password: null });
    const { url } = await admin.api.invitations.issueSetupLink({ id: member.id });
    return { member, admin, token: parseSetupLink(url).token };
  }

  test('works once, also for parallel requests', async () => {
    const { token } = await createMemberWithLink();

    expect(await countOutcomes(3, () => signIn.redeemSetupLink({ token }))).toEqual({
      OK: 1,
      INVALID_SETUP_LINK: 2,
    });
  });

  test('is not consumed by a check', async () => {
    const { token } = await createMemberWithLink();

    await signIn.checkSetupLink({ token });

    expect(await getOutcome(signIn.redeemSetupLink({ token }))).toBe('OK');
  });

  test.each([
    [72 * HOUR - 1, 'OK'],
    [72 * HOUR, 'INVALID_SETUP_LINK'],
  ])('after %i ms gives %s', async (ageMs, expected) => {
    const { token } = await createMemberWithLink();

    advanceClock(server, ageMs);

    expect(await getOutcome(signIn.redeemSetupLink({ token }))).toBe(expected);
  });

  test.each([
    [
      'a newer link',
      ({ member, admin }) => admin.api.invitations.issueSetupLink({ id: member.id }),
    ],
    ['a deactivation', ({ member, admin }) => admin.api.people.deactivate({ id: member.id })],
    ['revokeSignInSecrets', ({ member }) => revokeSignInSecrets(server.createScope(), member.id)],
  ])('is invalidated by %s', async (_label, invalidateLink) => {
    const { token, ...accounts } = await createMemberWithLink();

    await invalidateLink(accounts);

    expect(await getOutcome(signIn.redeemSetupLink({ token }))).toBe('INVALID_SETUP_LINK');
  });

  test('is announced to its user in the app', async () => {
    const { member, admin } = await createMemberWithLink();

    expect((await member.api.notifications.list({})).items).toMatchObject([
      { kind: 'setup_link_issued', actor: { id: admin.id } },
    ]);
  });

  test('is announced to its user by e-mail', async () => {
    const { member } = await createMemberWithLink();

    await server.runJobs();

    expect(listMessages(server, member.email)).toMatchObject([
      { subject: 'A setup link was issued for your Standup account' },
    ]);
  });
});

describe('an admin', () => {
  test("sees a user's sign-in state", async () => {
    const { member, admin } = await createAccounts(server);
    await enableTwoStep(server, member);
    await sendWrongPasswords(server, member, 5);

    expect(await admin.api.invitations.getAccess({ id: member.id })).toEqual({
      active: true,
      hasPassword: true,
      hasTwoStep: true,
      lockedUntil: '2027-01-08T12:15:00.000Z',
      sessionCount: 1,
      invitationChannel: 'email',
    });
  });

  test('unlocks a user', async () => {
    const { member, admin } = await createAccounts(server);
    await sendWrongPasswords(server, member, 5);

    await admin.api.invitations.unlock({ id: member.id });

    expect(await sendPassword(member)).toHaveProperty('token');
  });

  test("resets a user's two-step", async () => {
    const { member, admin } = await createAccounts(server);
    await enableTwoStep(server, member);

    await admin.api.invitations.resetTwoStep({ id: member.id });

    expect(await sendPassword(member)).toHaveProperty('token');
  });

  test("ends a user's sessions", async () => {
    const { member, admin } = await createAccounts(server);
    const device = await openDeviceSession(server, member);

    await admin.api.invitations.endSessions({ id: member.id });

    expect(await getOutcome(device.me.get())).toBe('SIGN_IN_REQUIRED');
  });

  test.each(['resetTwoStep', 'issueSetupLink'])(
    'cannot call %s on their own account',
    async (routeName) => {
      const { admin } = await createAccounts(server);
      await enableTwoStep(server, admin);

      expect(await getOutcome(admin.api.invitations[routeName]({ id: admin.id }))).toBe(
        'OWN_ACCOUNT',
      );
    },
  );

  test.each([
    ['resend', 'account.invitation_resent'],
    ['issueSetupLink', 'account.setup_link_issued'],
    ['unlock', 'account.unlocked'],
    ['resetTwoStep', 'account.two_step_reset'],
    ['endSessions', 'account.sessions_ended'],
  ])('is audited for %s', async (routeName, action) => {
    const { member, admin } = await createAccounts(server);
    await enableTwoStep(server, member);

    await admin.api.invitations[routeName]({ id: member.id });

    expect(await listAuditEvents(server, member)).toEqual([{ action, actorId: admin.id }]);
  });
});
