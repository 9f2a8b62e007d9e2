import { randomUUID } from 'node:crypto';
import { LIMITS } from '@standup/domain/limits';
import { HOUR, SECOND } from '@standup/domain/time';
import { onlineManager } from '@tanstack/react-query';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { startSuiteServer } from '../../../server/test/suite-server.ts';
import { createNoteDraft, createTaskInput, startMemberDevice } from '../../test/test-device.ts';
import { editUpdate, postUpdate } from '../features/home/writes.ts';
import { saveNote } from '../features/notes/writes.ts';
import { createTask, editTask } from '../features/tasks/writes.ts';
import { StorageFull } from './shelf.ts';

const server = await startSuiteServer();
const POLL_OPTIONS = { timeout: 60_000 };

afterEach(() => vi.useRealTimers());

async function listTasks(user) {
  return (await user.api.tasks.changes({})).changes.map(({ record }) => record);
}

async function listNoteBodies(user) {
  return (await user.api.notes.changes({})).changes.map(({ record }) => record.body);
}

describe.each([
  'drop-request',
  'drop-response',
  'captive-portal',
  'bad-gateway',
  'server-error',
  'rate-limit',
])('after the fault %s', (fault) => {
  test('the write stays queued, and is applied once when it is sent again', async () => {
    const { member, outbox, proxy } = await startMemberDevice(server);
    const draft = createNoteDraft();
    proxy.setFault(fault);
    await outbox.add(saveNote, draft);
    await outbox.flush();
    expect(outbox.snapshot()).toHaveLength(1);

    proxy.setFault('none');
    await outbox.send();

    expect(outbox.snapshot()).toEqual([]);
    expect((await member.api.notes.list()).items).toMatchObject([{ id: draft.id, version: 1 }]);
  });
});

test('a server error is retried without any user action', async () => {
  const { outbox, proxy } = await startMemberDevice(server);
  proxy.setFault('server-error');
  await outbox.add(createTask, createTaskInput());
  await outbox.send();

  proxy.setFault('none');

  await expect.poll(outbox.snapshot, POLL_OPTIONS).toEqual([]);
});

describe('a write that a proxy always drops, while the server is reachable', () => {
  async function queueDroppedWrite() {
    const device = await startMemberDevice(server);
    device.proxy.setFault(({ method }) => (method === 'PUT' ? 'drop-request' : 'none'));
    await device.outbox.add(saveNote, createNoteDraft());
    await device.outbox.flush();
    return device;
  }

  test('does not put the app offline', async () => {
    await queueDroppedWrite();

    expect(onlineManager.isOnline()).toBe(true);
  });

  test('does not block writes to other records', async () => {
    const { member, outbox } = await queueDroppedWrite();

    await outbox.add(createTask, createTaskInput());
    await outbox.send();

    expect(await listTasks(member)).toHaveLength(1);
  });

  test('is reported by its third attempt', async () => {
    const { outbox } = await queueDroppedWrite();

    await outbox.send();
    await outbox.send();

    expect(outbox.snapshot()).toMatchObject([{ failure: { refused: false } }]);
  });
});

test('a queued write is sent after a restart', async () => {
  const { member, session, proxy, startApp } = await startMemberDevice(server);
  proxy.setFault('drop-request');
  await session.outbox.add(saveNote, createNoteDraft({ body: 'Typed in a tunnel' }));
  await session.close();

  proxy.setFault('none');
  await (await startApp()).outbox.send();

  expect(await listNoteBodies(member)).toEqual(['Typed in a tunnel']);
});

test('add rejects with StorageFull when the device has no space', async () => {
  const { outbox, storage } = await startMemberDevice(server);
  vi.spyOn(storage, 'set').mockRejectedValue(new Error('QuotaExceededError'));

  await expect(outbox.add(createTask, createTaskInput())).rejects.toThrow(StorageFull);
  expect(outbox.snapshot()).toEqual([]);
});

test('queuedMs is 0 after the device clock is set back', async () => {
  const { outbox, listDeliveredWrites } = await startMemberDevice(server);
  vi.useFakeTimers({ toFake: ['Date'] });
  const adding = outbox.add(saveNote, createNoteDraft());
  vi.setSystemTime(Date.now() - HOUR);
  await adding;

  await outbox.flush();

  expect(JSON.parse(listDeliveredWrites()[0].body).queuedMs).toBe(0);
});

test("an update's edit wins over its own post, whose request had a higher latency", async () => {
  const { member, outbox } = await startMemberDevice(server);
  const update = { id: randomUUID(), next: '', blockers: '', focus: [], viaVoice: false };
  await server.setTime('2027-01-11T09:10:00Z');
  vi.useFakeTimers({ toFake: ['Date'] });
  await outbox.add(postUpdate, { ...update, finished: 'Posted' });
  await outbox.send();

  const adding = outbox.add(editUpdate, { ...update, finished: 'Edited' });
  vi.setSystemTime(Date.now() + 5 * SECOND);
  await adding;
  await outbox.send();

  expect((await member.api.home.get()).update.finished).toBe('Edited');
});

describe('a rejected write', () => {
  async function queueRejectedCreation() {
    const device = await startMemberDevice(server);
    const task = createTaskInput({ due: '2027-02-30' });
    await device.outbox.add(createTask, task);
    await device.outbox.send();
    return { ...device, task };
  }

  test("stays in the outbox with the server's message", async () => {
    const { outbox } = await queueRejectedCreation();

    expect(outbox.snapshot()).toMatchObject([
      { failure: { refused: true, message: 'Use a real date, written YYYY-MM-DD' } },
    ]);
  });

  test('does not block writes to other records', async () => {
    const { member, outbox } = await queueRejectedCreation();

    await outbox.add(createTask, createTaskInput({ title: 'Valid' }));
    await outbox.send();

    expect(await listTasks(member)).toMatchObject([{ title: 'Valid' }]);
  });

  test('blocks later writes to the same record', async () => {
    const { outbox, task, listDeliveredWrites } = await queueRejectedCreation();

    await outbox.add(editTask, { ...task, fields: { status: 'done' }, baseVersion: 0 });
    await outbox.send();

    expect(listDeliveredWrites()).toMatchObject([{ method: 'POST' }]);
  });

  test('is sent again on Retry', async () => {
    const { outbox, listDeliveredWrites } = await queueRejectedCreation();

    await outbox.retry(outbox.snapshot()[0]);

    expect(listDeliveredWrites()).toHaveLength(2);
  });

  test('is removed once a later write corrects it', async () => {
    const { member, outbox } = await startMemberDevice(server);
    const draft = createNoteDraft({ body: 'x'.repeat(LIMITS.note + 1) });
    await outbox.add(saveNote, draft);
    await outbox.flush();

    await outbox.add(saveNote, { ...draft, body: 'Shortened' });
    await outbox.flush();

    expect(outbox.snapshot()).toEqual([]);
    expect(await listNoteBodies(member)).toEqual(['Shortened']);
  });
});

test('a write that is discarded while an earlier one is in transit is not sent', async () => {
  const { member, outbox, proxy } = await startMemberDevice(server);
  proxy.setFault('drop-request');
  await outbox.add(createTask, createTaskInput({ title: 'Kept' }));
  await outbox.add(createTask, createTaskInput({ title: 'Discarded' }));
  const [, discardedWrite] = outbox.snapshot();

  proxy.setFault(() => {
    void outbox.discard(discardedWrite);
    return 'none';
  });
  await outbox.send();

  expect(await listTasks(member)).toMatchObject([{ title: 'Kept' }]);
});

describe('typing a note', () => {
  test('sends nothing until one second after the last change', async () => {
    const { outbox, listDeliveredWrites } = await startMemberDevice(server);
    const draft = createNoteDraft();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    for (const body of ['a', 'ab', 'abc']) {
      await outbox.add(saveNote, { ...draft, body });
      await vi.advanceTimersByTimeAsync(SECOND - 1);
      await outbox.send();
    }
    expect(listDeliveredWrites()).toEqual([]);

    await vi.advanceTimersByTimeAsync(1);
    await outbox.send();

    expect(listDeliveredWrites().map(({ body }) => JSON.parse(body).body)).toEqual(['abc']);
  });

  test('offline queues only the first attempt and the latest text', async () => {
    const { outbox, proxy } = await startMemberDevice(server);
    const draft = createNoteDraft();
    proxy.setFault('drop-request');

    for (let index = 1; index <= 50; index++) {
      await outbox.add(saveNote, { ...draft, body: `Revision ${index}` });
      await outbox.flush();
    }

    expect(outbox.snapshot().map(({ input }) => input.body)).toEqual(['Revision 1', 'Revision 50']);
  });

  test('is not undone by an earlier request that arrives late', async () => {
    const { member, outbox, proxy } = await startMemberDevice(server);
    const draft = createNoteDraft({ body: 'Earlier' });
    proxy.setFault('delay-request');
    await outbox.add(saveNote, draft);
    await outbox.flush();
    await outbox.add(saveNote, { ...draft, body: 'Later' });
    proxy.setFault('none');
    await outbox.flush();

    await proxy.deliverDelayed();

    expect(await listNoteBodies(member)).toEqual(['Later']);
  });
});

describe('with two tabs', () => {
  test('a write is sent by only one of them', async () => {
    const { outbox, startApp, listDeliveredWrites } = await startMemberDevice(server);
    const secondTab = await startApp();

    await outbox.add(createTask, createTaskInput());
    await Promise.all([outbox.send(), secondTab.outbox.send()]);

    expect(listDeliveredWrites()).toHaveLength(1);
  });

  test("the other tab gets a write's result without fetching it", async () => {
    const { outbox, startApp } = await startMemberDevice(server);
    const { records } = (await startApp()).replicas.tasks;

    await outbox.add(createTask, createTaskInput({ title: 'Shared' }));

    await expect.poll(records.get, POLL_OPTIONS).toMatchObject([{ title: 'Shared' }]);
  });

  test('the other tab sends the writes of one that closed', async () => {
    const { member, session, startApp } = await startMemberDevice(server);
    await (await startApp()).outbox.send();

    await session.outbox.add(saveNote, createNoteDraft({ body: 'From the closed tab' }));
    await session.close();

    await expect.poll(() => listNoteBodies(member), POLL_OPTIONS).toEqual(['From the closed tab']);
  });
});
