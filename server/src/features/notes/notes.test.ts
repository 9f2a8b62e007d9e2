import { randomUUID } from 'node:crypto';
import { LIMITS } from '@standup/domain/limits';
import { DAY, HOUR } from '@standup/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();
let notes;

beforeEach(async () => {
  notes = (await server.createOrganisation({ member: {} })).member.api.notes;
});

async function createNote(body = 'Original') {
  const id = randomUUID();
  await notes.save({ id, body, baseVersion: null, queuedMs: DAY });
  return id;
}

/** The fields of a device that starts editing version 1 of the note `id`. */
function createBranch(id) {
  return { id, baseVersion: 1, branchId: randomUUID() };
}

async function getBodies() {
  const records = (await notes.changes({})).changes.flatMap(({ record }) => record ?? []);
  const listBodies = (isCopy) =>
    records.filter((note) => note.isConflictedCopy === isCopy).map(({ body }) => body);
  return { originals: listBodies(false), copies: listBodies(true) };
}

test('a note keeps its whitespace', async () => {
  const body = '\n  Indented\r\n\n\ttabbed  \n';
  const id = await createNote(body);

  expect(await notes.get({ id })).toMatchObject({ id, body, version: 1 });
});

test('list has the latest edit first, and no deleted note', async () => {
  const [editedId, otherId, deletedId] = [
    await createNote(),
    await createNote(),
    await createNote(),
  ];
  await notes.save({ id: editedId, body: 'Edited', baseVersion: 1 });
  await notes.delete({ id: deletedId });

  expect((await notes.list()).items.map(({ id }) => id)).toEqual([editedId, otherId]);
});

test('the limit counts code points', async () => {
  const body = '😀'.repeat(LIMITS.note);

  expect((await notes.get({ id: await createNote(body) })).body).toBe(body);
});

test.each([
  ['text over the limit', 'x'.repeat(LIMITS.note + 1), 'Use at most 100,000 characters'],
  ['a NUL', 'a\0b', 'Remove the characters that are not text'],
  ['a lone surrogate', 'a\ud83d', 'Remove the characters that are not text'],
])('%s is rejected', async (_label, body, message) => {
  await expect(createNote(body)).rejects.toMatchObject({ status: 400, message });
});

test('a replay returns the first result and undoes nothing', async () => {
  const id = await createNote();
  const write = { id, body: 'Second', baseVersion: 1, writeId: randomUUID() };
  const firstResult = await notes.save(write);
  await notes.save({ id, body: 'Third', baseVersion: firstResult.version });

  expect(await notes.save(write)).toEqual(firstResult);
  expect(await getBodies()).toEqual({ originals: ['Third'], copies: [] });
});

test('writes on one branch never conflict, even if latency reverses their times', async () => {
  const phone = createBranch(await createNote());
  await notes.save({ ...phone, body: 'First' });

  await notes.save({ ...phone, body: 'Second', queuedMs: 5000 });

  expect(await getBodies()).toEqual({ originals: ['Second'], copies: [] });
});

describe('when two devices edit the same version', () => {
  const EARLIER = { body: 'Earlier', queuedMs: 2 * HOUR };
  const LATER = { body: 'Later', queuedMs: HOUR };

  test.each([
    ['first', [LATER, EARLIER]],
    ['last', [EARLIER, LATER]],
  ])('the later edit wins if it arrives %s', async (_label, writes) => {
    const id = await createNote();

    for (const write of writes) await notes.save({ id, baseVersion: 1, ...write });

    expect(await getBodies()).toEqual({ originals: ['Later'], copies: ['Earlier'] });
  });

  test('simultaneous requests keep both texts', async () => {
    const id = await createNote();

    await Promise.all(
      [EARLIER, LATER].map((write) => notes.save({ id, baseVersion: 1, ...write })),
    );

    expect(await getBodies()).toEqual({ originals: ['Later'], copies: ['Earlier'] });
  });

  test("the version returned to the loser cannot overwrite the winner's text", async () => {
    const id = await createNote();
    await notes.save({ id, baseVersion: 1, ...LATER });
    const { version } = await notes.save({ id, baseVersion: 1, ...EARLIER });

    await notes.save({ id, baseVersion: version, body: 'Earlier, continued' });

    expect((await getBodies()).copies).toContain('Later');
  });

  test('continued typing on both makes only one copy', async () => {
    const id = await createNote();
    const [phone, laptop] = [createBranch(id), createBranch(id)];

    for (const revision of [1, 2, 3]) {
      await notes.save({ ...phone, body: `Phone ${revision}` });
      await notes.save({ ...laptop, body: `Laptop ${revision}` });
    }

    expect(await getBodies()).toEqual({ originals: ['Laptop 3'], copies: ['Phone 3'] });
  });
});

describe('a deleted note', () => {
  test('responds 404', async () => {
    const id = await createNote();
    await notes.delete({ id });

    await expect(notes.get({ id })).rejects.toMatchObject({ status: 404 });
  });

  test('returns as a copy when another device edits it', async () => {
    const id = await createNote();
    await notes.delete(createBranch(id));

    await notes.save({ ...createBranch(id), body: 'Edited offline' });

    expect(await getBodies()).toEqual({ originals: [], copies: ['Edited offline'] });
  });

  test('leaves a copy of text that the deleting device had not seen', async () => {
    const id = await createNote();
    await notes.save({ ...createBranch(id), body: 'Unseen' });

    await notes.delete(createBranch(id));

    expect(await getBodies()).toEqual({ originals: [], copies: ['Unseen'] });
  });

  test('is restored by a save on the branch that deleted it', async () => {
    const phone = createBranch(await createNote());
    await notes.delete(phone);

    await notes.save({ ...phone, body: 'Original' });

    expect(await getBodies()).toEqual({ originals: ['Original'], copies: [] });
  });
});

test('changes splits large notes over pages', async () => {
  for (let index = 0; index < 4; index++) await createNote('x'.repeat(LIMITS.note));

  const firstPage = await notes.changes({});
  const secondPage = await notes.changes({ since: firstPage.cursor });

  expect([firstPage.changes.length, firstPage.hasMore]).toEqual([3, true]);
  expect([secondPage.changes.length, secondPage.hasMore]).toEqual([1, false]);
});
