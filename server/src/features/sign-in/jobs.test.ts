import { DAY, HOUR, isoOf, MINUTE } from '@standup/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { createAccounts, sendWrongPasswords } from '../../../test/accounts.ts';
import { startTestServer } from '../../../test/test-server.ts';

test.each([
  ['unknown_account_responses', 15 * MINUTE],
  ['one_time_codes', HOUR],
  ['sign_in_tokens', 72 * HOUR],
  ['sessions', 90 * DAY],
])('the sweep deletes a row of %s only after %i ms', async (table, retentionMs) => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { member, admin } = await createAccounts(server);
  const expiresAt = server.clock.now() + retentionMs;
  await admin.api.invitations.issueSetupLink({ id: member.id });
  await admin.api.sessions.requestProofCode({});
  await sendWrongPasswords(server, { email: 'nobody@example.com' }, 1);

  async function countRowsAfterSweepAt(instant) {
    await server.setTime(isoOf(instant));
    return (await server.db.selectFrom(table).selectAll().execute()).length;
  }

  expect(await countRowsAfterSweepAt(expiresAt - 1)).toBe(1);
  expect(await countRowsAfterSweepAt(expiresAt + 1)).toBe(0);
});
