import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@standup/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { listOpenTasks } from './service.ts';

const server = await startSuiteServer();
let member;
let tasks;

beforeEach(async () => {
  ({ member } = await server.createOrganisation({ member: {} }));
  tasks = member.api.tasks;
});

async function createTask(fields = {}) {
  return (await tasks.create({ id: randomUUID(), title: 'Task', ...fields })).record;
}

async function listRecords(query = {}) {
  return (await tasks.changes(query)).changes.map(({ record }) => record);
}

test('a new task is in To do, with medium priority and no due date', async () => {
  await createTask({ title: '  Write the report ' });

  expect(await listRecords()).toMatchObject([
    { title: 'Write the report', status: 'todo', priority: 'medium', due: null },
  ]);
});

test.each([
  ['an empty title', { title: '  ' }],
  ['a title of 201 characters', { title: 'x'.repeat(201) }],
  ['a NUL in the title', { title: 'a\0b' }],
  ['an impossible due date', { due: '2027-02-30' }],
  ['an unknown status', { status: 'archived' }],
])('%s is rejected', async (_label, fields) => {
  await expect(createTask(fields)).rejects.toMatchObject({ status: 400, code: 'INVALID_INPUT' });
});

test("creating a task with another user's task id responds 404", async () => {
  const { id } = await createTask();
  const { other } = await server.createOrganisation({ other: {} });

  const creating = other.api.tasks.create({ id, title: 'Taken over' });

  await expect(creating).rejects.toMatchObject({ status: 404 });
});

test('an edit changes only the fields that it names', async () => {
  const { id } = await createTask({ due: '2027-01-20', priority: 'high' });

  const { record } = await tasks.edit({ id, status: 'review' });

  expect(record).toMatchObject({ status: 'review', due: '2027-01-20', priority: 'high' });
});

test('an edit can clear the due date', async () => {
  const { id } = await createTask({ due: '2027-01-20' });

  expect((await tasks.edit({ id, due: null })).record.due).toBeNull();
});

test('a move that was queued for a week loses to a newer one', async () => {
  const { id } = await createTask({ queuedMs: 8 * DAY });
  await tasks.edit({ id, status: 'done', baseVersion: 1 });

  const { record } = await tasks.edit({ id, status: 'review', baseVersion: 1, queuedMs: 7 * DAY });

  expect(record.status).toBe('done');
});

test('completedAt is when the move was made, not when it arrived', async () => {
  const { id } = await createTask({ queuedMs: DAY });

  const { record } = await tasks.edit({ id, status: 'done', queuedMs: HOUR });

  expect(record.completedAt).toBe('2027-01-08T11:00:00.000Z');
});

test('a replayed move does not undo a later one', async () => {
  const { id } = await createTask();
  const move = { id, status: 'in_progress', writeId: randomUUID() };
  await tasks.edit(move);
  await tasks.edit({ id, status: 'done' });

  await tasks.edit(move);

  expect(await listRecords()).toMatchObject([{ status: 'done' }]);
});

test('a move does not restore a deleted task', async () => {
  const { id } = await createTask();
  await tasks.delete({ id, queuedMs: HOUR });

  await tasks.edit({ id, status: 'done' });

  expect(await listRecords()).toEqual([null]);
});

test('a deletion applies even if it was made before a move', async () => {
  const { id } = await createTask();
  await tasks.edit({ id, status: 'done' });

  await tasks.delete({ id, queuedMs: HOUR });

  expect(await listRecords()).toEqual([null]);
});

test('changes returns only what changed after the cursor', async () => {
  const { id } = await createTask({ title: 'Changed' });
  await createTask({ title: 'Unchanged' });
  const { cursor } = await tasks.changes({});

  await tasks.edit({ id, priority: 'low' });

  expect(await listRecords({ since: cursor })).toMatchObject([{ title: 'Changed' }]);
});

test.each(['-1', 'soon', '1e400', '99999999999999999999'])(
  'the cursor %s is rejected',
  async (since) => {
    expect((await member.fetch(`/api/tasks/changes?since=${since}`)).status).toBe(400);
  },
);

test('listOpenTasks omits done and deleted tasks, and lists the most urgent first', async () => {
  await createTask({ title: 'Undated', priority: 'high' });
  await createTask({ title: 'Dated', due: '2027-01-20' });
  await createTask({ title: 'Done', status: 'done' });
  await tasks.delete({ id: (await createTask({ title: 'Deleted' })).id });

  const openTasks = await listOpenTasks({ ...server.createScope(), actor: member });

  expect(openTasks.map(({ title }) => title)).toEqual(['Dated', 'Undated']);
});
