import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../test/fake-device.ts';
import { tabs } from '../device/tabs.ts';
import { Replica } from './replica.ts';
import { Shelf } from './shelf.ts';

const PAGE_SIZE = 2;

/** A change feed in memory, and a device's storage on which replicas of it can be opened. */
function createCollection(initialRecords = {}) {
  const storage = createMemoryStorage();
  const changesById = new Map();
  let changeNumber = 0;

  function setRecord(id, record) {
    const change = { id, record, changeNumber: ++changeNumber };
    changesById.delete(id);
    changesById.set(id, change);
    return change;
  }

  const fetchChanges = vi.fn(async ({ since }) => {
    const remaining = [...changesById.values()].filter((change) => change.changeNumber > since);
    const changes = remaining.slice(0, PAGE_SIZE);
    const cursor = changes.at(-1)?.changeNumber ?? since;
    return { changes, cursor, hasMore: remaining.length > PAGE_SIZE };
  });

  async function openReplica() {
    const replica = new Replica({ shelf: new Shelf(storage, 'items/'), tabs, fetchChanges });
    await replica.load();
    return replica;
  }

  for (const [id, record] of Object.entries(initialRecords)) setRecord(id, record);
  return { storage, setRecord, fetchChanges, openReplica };
}

test('records are undefined before the first sync', async () => {
  const replica = await createCollection({ a: 'A' }).openReplica();

  expect(replica.records.get()).toBeUndefined();
});

test('sync fetches every page', async () => {
  const replica = await createCollection({ a: 'A', b: 'B', c: 'C' }).openReplica();

  await replica.sync();

  expect(replica.records.get()).toEqual(['A', 'B', 'C']);
});

test.each([
  ['records', { a: 'A', b: 'B', c: 'C' }],
  ['an empty collection', {}],
])('a restart restores %s from storage', async (_label, records) => {
  const { openReplica } = createCollection(records);
  await (await openReplica()).sync();

  expect((await openReplica()).records.get()).toEqual(Object.values(records));
});

test('after a restart, sync continues from the stored cursor', async () => {
  const { openReplica, fetchChanges } = createCollection({ a: 'A', b: 'B', c: 'C' });
  await (await openReplica()).sync();
  fetchChanges.mockClear();

  await (await openReplica()).sync();

  expect(fetchChanges).toHaveBeenCalledExactlyOnceWith({ since: 3 });
});

test('sync removes a deleted record', async () => {
  const { openReplica, setRecord } = createCollection({ a: 'A', b: 'B' });
  const replica = await openReplica();
  await replica.sync();

  setRecord('a', null);
  await replica.sync();

  expect(replica.records.get()).toEqual(['B']);
});

test('a replayed response does not restore a deleted record', async () => {
  const { openReplica, setRecord } = createCollection();
  const replica = await openReplica();
  const creation = setRecord('a', 'A');
  setRecord('a', null);
  await replica.sync();

  await replica.applyChange(creation);

  expect(replica.records.get()).toEqual([]);
});

test("a write's response does not make sync skip an earlier change", async () => {
  const { openReplica, setRecord } = createCollection();
  const replica = await openReplica();
  await replica.sync();
  setRecord('a', 'From another device');

  await replica.applyChange(setRecord('b', 'From this device'));
  await replica.sync();

  expect(replica.records.get()).toContain('From another device');
});

test('a change stores only its own record', async () => {
  const { openReplica, setRecord, storage } = createCollection({ a: 'A', b: 'B', c: 'C' });
  const replica = await openReplica();
  await replica.sync();
  const setMany = vi.spyOn(storage, 'setMany');

  await replica.applyChange(setRecord('b', 'Changed'));

  expect(setMany).toHaveBeenCalledExactlyOnceWith([['items/records/b', expect.any(String)]]);
});

test('a page that could not be stored is fetched again after a restart', async () => {
  const { openReplica, storage } = createCollection({ a: 'A', b: 'B', c: 'C' });
  vi.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('QuotaExceededError'));
  await (await openReplica()).sync();

  const restarted = await openReplica();
  await restarted.sync();

  expect(restarted.records.get().toSorted()).toEqual(['A', 'B', 'C']);
});

test("a slow tab does not overwrite another tab's later record in storage", async () => {
  const { openReplica, setRecord } = createCollection();
  const slowTab = await openReplica();
  const earlierChange = setRecord('a', 'Earlier');
  setRecord('a', 'Later');
  await (await openReplica()).sync();

  await slowTab.applyChange(earlierChange);

  expect((await openReplica()).records.get()).toEqual(['Later']);
});
