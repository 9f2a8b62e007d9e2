import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

async function createUpdate() {
  const { member, lead } = await server.createOrganisation({ member: {}, lead: { role: 'lead' } });
  await server.setTime('2027-01-12T09:20:00Z');
  const { id } = await member.postUpdate({ finished: 'First' });
  return { member, lead, id };
}

test('an edit at 23:59 keeps the timing', async () => {
  const { member, id } = await createUpdate();
  await server.setTime('2027-01-12T23:59:59Z');
  expect(await member.api.updates.edit({ id, finished: 'Edited' })).toMatchObject({
    finished: 'Edited',
    timing: 'on_time',
  });
});

test('an edit after the date closed is rejected', async () => {
  const { member, id } = await createUpdate();
  await server.setTime('2027-01-13T00:00:00Z');
  await expect(member.api.updates.edit({ id, finished: 'Edited' })).rejects.toMatchObject({
    status: 409,
    code: 'DATE_CLOSED',
  });
});

test('opening an update does not mark it read', async () => {
  const { lead, id } = await createUpdate();
  await lead.api.updates.get({ id });
  expect(await lead.api.updates.get({ id })).toMatchObject({
    readState: 'unread',
    readByLeadAt: null,
  });
});

test('an edit at the same instant as Mark read shows as edited since read', async () => {
  const { member, lead, id } = await createUpdate();
  await lead.api.updates.markRead({ id });
  await member.api.updates.edit({ id, finished: 'Edited' });
  expect((await lead.api.updates.get({ id })).readState).toBe('edited_since_read');
});

test('marking an older revision read leaves the update edited since read', async () => {
  const { member, lead, id } = await createUpdate();
  await member.api.updates.edit({ id, finished: 'Edited' });
  expect((await lead.api.updates.markRead({ id, revision: 1 })).readState).toBe(
    'edited_since_read',
  );
});

test('saving unchanged text keeps the update read', async () => {
  const { member, lead, id } = await createUpdate();
  await lead.api.updates.markRead({ id });
  expect((await member.api.updates.edit({ id, finished: 'First' })).readState).toBe('read');
});
