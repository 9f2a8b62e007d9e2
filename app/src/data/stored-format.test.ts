// The keys and values here are literals in the format of version 1.0.0, which devices may still hold.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../server/test/suite-server.ts';
import { startTestDevice } from '../../test/test-device.ts';

const server = await startSuiteServer();

const EDITED_AT = '2027-01-08T12:00:00.000Z';

/** Starts the app on a device whose outbox holds `writes` for `record`, and returns its user. */
async function sendStoredWrites(record, writes) {
  const { member } = await server.createOrganisation({ member: {} });
  const { proxy, storage, startApp } = await startTestDevice(server, member);
  for (const [position, write] of writes.entries()) {
    const writeId = randomUUID();
    const value = JSON.stringify({ writeId, record, queuedAt: Date.now(), position, ...write });
    await storage.set(`account/${proxy.url}/${member.id}/outbox/${writeId}`, value);
  }
  const { outbox } = await startApp();
  await outbox.flush();
  return member;
}

test('a stored post and its edit reach the server', async () => {
  const id = randomUUID();
  const text = { finished: 'Wrote the report', next: 'Send it', blockers: '' };
  const input = { id, workDate: '2027-01-08', focus: [], viaVoice: false, ...text };

  const member = await sendStoredWrites(`update/${id}`, [
    { kind: 'updates.post', input },
    { kind: 'updates.edit', input: { ...input, blockers: 'No access' } },
  ]);

  expect(await member.api.updates.get({ id })).toMatchObject({ ...text, blockers: 'No access' });
});

test('a stored task and its move reach the server', async () => {
  const task = { id: randomUUID(), title: 'Renew the certificate', editedAt: EDITED_AT };

  const member = await sendStoredWrites(`task/${task.id}`, [
    { kind: 'tasks.create', input: { ...task, status: 'todo', due: null, priority: 'high' } },
    { kind: 'tasks.edit', input: { ...task, fields: { status: 'review' }, baseVersion: 0 } },
  ]);

  const { changes } = await member.api.tasks.changes({});
  expect(changes).toMatchObject([
    { record: { title: task.title, status: 'review', priority: 'high' } },
  ]);
});

test('a stored note reaches the server', async () => {
  const id = randomUUID();
  const input = {
    id,
    body: 'Café rota',
    baseVersion: null,
    branchId: randomUUID(),
    editedAt: EDITED_AT,
  };

  const member = await sendStoredWrites(`note/${id}`, [{ kind: 'notes.save', input }]);

  expect((await member.api.notes.get({ id })).body).toBe('Café rota');
});
