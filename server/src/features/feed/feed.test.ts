import { randomUUID } from 'node:crypto';
import { MINUTE } from '@standup/domain/time';
import { expect, test } from 'vitest';
import { countStatements } from '../../../test/count-statements.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

async function createTeam({ shares = true, people = {} } = {}) {
  const organisation = await server.createOrganisation({
    lead: { role: 'lead' },
    asha: {},
    bruno: {},
    ...people,
  });
  const id = organisation.teams.Core;
  await organisation.lead.api.feed.setSharing({ id, shares });
  await server.setTime('2027-01-12T09:10:00Z');
  return { ...organisation, id };
}

async function listAuthorNames(viewer, input) {
  return (await viewer.api.feed.get(input)).items.map(({ author }) => author.name);
}

test('the lead reads unshared updates with their timing', async () => {
  const { id, lead, asha } = await createTeam({ shares: false });
  await asha.postUpdate({ finished: 'Shipped it' });

  expect((await lead.api.feed.get({ id })).items).toMatchObject([
    { finished: 'Shipped it', timing: 'on_time', postedTime: '09:10', readState: 'unread' },
  ]);
});

test("a teammate's response holds no timing and no time of day", async () => {
  const { id, asha, bruno } = await createTeam();
  await server.setTime('2027-01-12T09:47:00Z');
  await asha.postUpdate({ blockers: 'No VPN' });

  const { items } = await bruno.api.feed.get({ id });

  expect(items).toMatchObject([{ blockers: 'No VPN', timing: null }]);
  expect(JSON.stringify(items)).not.toMatch(/\d\d:\d\d/);
});

test('updates are ordered by name, not by posting time', async () => {
  const { id, asha, bruno } = await createTeam();
  await bruno.postUpdate();
  await server.setTime('2027-01-12T11:00:00Z');
  await asha.postUpdate();

  expect(await listAuthorNames(bruno, { id })).toEqual(['Asha', 'Bruno']);
});

test('an update posted before sharing was turned on stays private', async () => {
  const { id, lead, asha, bruno } = await createTeam({ shares: false });
  await asha.postUpdate();
  await lead.api.feed.setSharing({ id, shares: true });

  expect(await listAuthorNames(bruno, { id })).toEqual([]);
});

test('an update queued before sharing was turned on stays private', async () => {
  const { id, lead, asha, bruno } = await createTeam({ shares: false });
  await lead.api.feed.setSharing({ id, shares: true });

  await asha.postUpdate({ queuedMs: 10 * MINUTE });

  expect(await listAuthorNames(bruno, { id })).toEqual([]);
});

test('an update queued while sharing is on is shared', async () => {
  const { id, asha, bruno } = await createTeam();

  await asha.postUpdate({ queuedMs: 10 * MINUTE });

  expect(await listAuthorNames(bruno, { id })).toEqual(['Asha']);
});

test('rewording a blocker in a private update leaves its shared text unchanged', async () => {
  const { id, lead, asha, bruno } = await createTeam();
  const sharedUpdate = await asha.postUpdate({ blockers: 'Waiting for a review' });
  await lead.api.feed.setSharing({ id, shares: false });
  await server.setTime('2027-01-13T09:10:00Z');
  const privateUpdate = await asha.postUpdate({ blockers: 'Waiting for a review' });

  await asha.api.updates.edit({
    id: privateUpdate.id,
    finished: 'Did the work',
    blockers: 'Waiting for a review by Bruno',
  });

  expect((await bruno.api.updates.get({ id: sharedUpdate.id })).blockerItems).toMatchObject([
    { text: 'Waiting for a review' },
  ]);
});

test("a member of another team cannot read a sharing team's feed", async () => {
  const { id, outsider } = await createTeam({ people: { outsider: { team: 'Other' } } });

  await expect(outsider.api.feed.get({ id })).rejects.toMatchObject({ status: 404 });
});

test("a teammate's comment appears in the feed", async () => {
  const { id, asha, bruno } = await createTeam();
  const update = await asha.postUpdate();
  await bruno.api.comments.add({ id: randomUUID(), updateId: update.id, body: 'I can help' });

  expect((await asha.api.feed.get({ id })).items[0].comments).toMatchObject([
    { body: 'I can help' },
  ]);
});

test("a past date lists only that date's updates", async () => {
  const { id, lead, asha, bruno } = await createTeam();
  await asha.postUpdate();
  await server.setTime('2027-01-13T09:10:00Z');
  await bruno.postUpdate();

  expect(await listAuthorNames(lead, { id, date: '2027-01-12' })).toEqual(['Asha']);
});

test("after midnight, today keeps only a night shift's update", async () => {
  const { id, lead, asha, noor } = await createTeam({
    people: { noor: { start: '22:00', end: '06:00' } },
  });
  await server.setTime('2027-01-12T22:10:00Z');
  await asha.postUpdate();
  await noor.postUpdate();
  await server.setTime('2027-01-13T08:00:00Z');

  expect(await listAuthorNames(lead, { id })).toEqual(['Noor']);
});

test('each change of the sharing switch is audited once', async () => {
  const { id, lead } = await createTeam();
  await lead.api.feed.setSharing({ id, shares: true });
  await lead.api.feed.setSharing({ id, shares: false });

  const events = await server.db
    .selectFrom('audit_events')
    .select('summary')
    .where('actor_id', '=', lead.id)
    .orderBy('id')
    .execute();
  expect(events).toEqual([
    { summary: 'Turned on sharing of updates in Core' },
    { summary: 'Turned off sharing of updates in Core' },
  ]);
});

test('the statement count does not grow with the number of updates', async () => {
  const { id, lead, asha, bruno } = await createTeam();
  await asha.postUpdate();
  // The first request also updates the session's last-seen time.
  await lead.api.feed.get({ id });
  const expectedCount = await countStatements(() => lead.api.feed.get({ id }));
  await bruno.postUpdate();

  expect(await countStatements(() => lead.api.feed.get({ id }))).toBe(expectedCount);
});
