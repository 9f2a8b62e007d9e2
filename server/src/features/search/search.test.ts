import { datesIn } from '@standup/domain/calendar-date';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { PAGE_SIZE } from './service.ts';

const server = await startSuiteServer();

async function createTeam(people = {}) {
  const organisation = await server.createOrganisation({
    lead: { role: 'lead' },
    asha: {},
    bruno: {},
    ...people,
  });
  await server.setTime('2027-01-12T09:10:00Z');
  return organisation;
}

async function searchIds(user, input) {
  return (await user.api.search.updates(input)).items.map(({ updateId }) => updateId);
}

describe('matching', () => {
  test.each([
    ['MIGRATION', 'Ran the migration'],
    ['migr', 'Ran the migration'],
    ['migration ran', 'Ran the migration'],
    ['resume', 'Updated my résumé'],
    ['résumé', 'Updated my resume'],
    ['lodz strasse', 'Łódź, Straße 5'],
    ['pay-240', 'Fixed rounding (PAY-240)'],
    ['240', 'Fixed rounding (PAY-240)'],
    ['PAY-240', 'See https://tracker.example/browse/PAY-240'],
    ['#1234', 'Merged PR #1234'],
    ['миграц', 'Закончил МИГРАЦИЮ'],
    ['ελεγχος', 'ΈΛΕΓΧΟΣ δεδομένων'],
    ['数据库', '今天完成了数据库迁移'],
    ['テスト', '結合テストを書いた'],
    ['배포', '배포를 완료했습니다'],
    ['ทดสอบ', 'เขียนการทดสอบแล้ว'],
    ['परीक्षण', 'परीक्षण पूरा किया'],
    ['كتب', 'كَتَبَ التقرير'],
    ["o'brien & (co:*", "Called O'Brien & Co"],
  ])('%s finds "%s"', async (q, finished) => {
    const { asha } = await createTeam();
    const { id } = await asha.postUpdate({ finished });

    expect(await searchIds(asha, { q })).toEqual([id]);
  });

  test.each([
    ['gration', 'Ran the migration'],
    ['migration rollback', 'Ran the migration'],
    ['PAY-240', 'OPS-240 and PAY-118'],
    ['?!', 'Really?!'],
  ])('%s does not find "%s"', async (q, finished) => {
    const { asha } = await createTeam();
    await asha.postUpdate({ finished });

    expect(await searchIds(asha, { q })).toEqual([]);
  });

  test('words can match in different fields', async () => {
    const { asha } = await createTeam();
    const { id } = await asha.postUpdate({ finished: 'alpha', next: 'beta', blockers: 'gamma' });

    expect(await searchIds(asha, { q: 'alpha beta gamma' })).toEqual([id]);
  });

  // The vectors of these texts are just under and far over the limit of `updates_search_inline`.
  test.each([400, 660])('a lead finds an update of %i distinct words', async (wordCount) => {
    const { asha, lead } = await createTeam();
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    const words = letters.flatMap((first) => letters.map((second) => first + second));
    const { id } = await asha.postUpdate({ finished: words.slice(0, wordCount).join(' ') });

    expect(await searchIds(lead, { q: 'ab' })).toEqual([id]);
  });

  test('an edit replaces the searchable text', async () => {
    const { asha } = await createTeam();
    const { id } = await asha.postUpdate({ finished: 'original' });
    await asha.api.updates.edit({ id, finished: 'corrected' });

    expect(await searchIds(asha, { q: 'corrected' })).toEqual([id]);
    expect(await searchIds(asha, { q: 'original' })).toEqual([]);
  });
});

describe('access', () => {
  test('each user finds exactly the updates that they can open', async () => {
    const { teams, lead, asha, bruno, admin, otherLead } = await createTeam({
      admin: { role: 'admin', team: null },
      otherLead: { role: 'lead', team: 'Other' },
    });
    const users = [lead, asha, bruno, admin, otherLead];
    const privateUpdates = await Promise.all(users.map((user) => user.postUpdate()));
    await lead.api.feed.setSharing({ id: teams.Core, shares: true });
    await server.setTime('2027-01-13T09:10:00Z');
    const laterUpdates = await Promise.all(users.map((user) => user.postUpdate()));
    await server.db
      .updateTable('users')
      .set({ team_id: teams.Other })
      .where('id', '=', bruno.id)
      .execute();

    for (const user of users) {
      const readableIds = [];
      for (const { id } of [...privateUpdates, ...laterUpdates]) {
        if ((await user.fetch(`/api/updates/${id}`)).ok) readableIds.push(id);
      }
      expect((await searchIds(user, { q: 'work' })).sort(), user.name).toEqual(readableIds.sort());
    }
  });

  test.each(['Core', 'Sales'])(
    'the lead of Core finds their own update in %s',
    async (teamName) => {
      const { lead, admin, teams } = await createTeam({ admin: { role: 'admin', team: 'Sales' } });
      await admin.api.people.move({ userIds: [lead.id], teamId: teams[teamName] });

      const { id } = await lead.postUpdate({ finished: 'Ran the migration' });

      expect(await searchIds(lead, { q: 'migration' })).toEqual([id]);
    },
  );

  test("the person filter does not expose a teammate's private update", async () => {
    const { asha, bruno } = await createTeam();
    await asha.postUpdate();

    expect(await searchIds(bruno, { userId: asha.id })).toEqual([]);
  });

  test('the author list has the caller and the authors of readable updates', async () => {
    const { teams, lead, asha, bruno } = await createTeam();
    await lead.postUpdate();
    await lead.api.feed.setSharing({ id: teams.Core, shares: true });
    await asha.postUpdate();

    expect((await bruno.api.search.authors()).items).toMatchObject([
      { name: 'Asha' },
      { name: 'Bruno' },
    ]);
  });
});

describe('history', () => {
  async function postDaily(users, range) {
    for (const date of datesIn(range)) {
      server.clock.stoppedAt = Date.parse(`${date}T09:10:00Z`);
      await Promise.all(users.map((user) => user.postUpdate()));
    }
  }

  test('a person and an inclusive date range narrow the list, newest first', async () => {
    const { lead, asha, bruno } = await createTeam();
    await postDaily([asha, bruno], { from: '2027-01-12', to: '2027-01-15' });

    const { items } = await lead.api.search.updates({
      userId: asha.id,
      from: '2027-01-13',
      to: '2027-01-14',
    });

    expect(items).toMatchObject([
      { author: { name: 'Asha' }, workDate: '2027-01-14' },
      { author: { name: 'Asha' }, workDate: '2027-01-13' },
    ]);
  });

  test('pages that split a date list every update once', async () => {
    const { lead, asha, bruno, carmen } = await createTeam({ carmen: {} });
    await postDaily([lead, asha, bruno, carmen], { from: '2027-01-12', to: '2027-01-20' });

    const firstPage = await lead.api.search.updates({});
    const secondPage = await lead.api.search.updates({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map(({ updateId }) => updateId);
    expect(new Set(ids).size).toBe(36);
    expect(secondPage.items).toHaveLength(36 - PAGE_SIZE);
    expect(secondPage.nextCursor).toBeNull();
  });
});

test.each([
  ['a NUL byte', 'q=%00'],
  ['an overlong query', `q=${'a'.repeat(201)}`],
  ['an impossible date', 'from=2027-02-30'],
  ['a malformed cursor', 'cursor=nonsense'],
])('%s answers 400', async (_label, queryString) => {
  const { asha } = await createTeam();

  expect((await asha.fetch(`/api/search?${queryString}`)).status).toBe(400);
});
