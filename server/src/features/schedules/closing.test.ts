import { addDays } from '@standup/domain/calendar-date';
import { MINUTE } from '@standup/domain/time';
import fc from 'fast-check';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { findDayRecord } from '../../../test/day-records.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer({ logger: pino({ level: 'silent' }) });

/** Creates a member with a streak of 1 from Monday 11 January. */
async function createMemberWithStreak() {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-11T09:00:00Z');
  await member.postUpdate();
  return member;
}

test.each([
  ['2027-01-12T23:59:59Z', 'pending', 1],
  ['2027-01-13T00:00:00Z', 'absent', 0],
])('at %s a missed Tuesday is %s and the streak is %i', async (isoTime, status, streak) => {
  const member = await createMemberWithStreak();
  await server.setTime(isoTime);
  const home = await member.api.home.get();
  expect(home.recentDays).toContainEqual({ date: '2027-01-12', status, timing: null });
  expect(home.streak).toBe(streak);
});

test('the streak skips a weekend and a holiday', async () => {
  const { member } = await server.createOrganisation({ member: {} }, { holidays: ['2027-01-18'] });
  for (const date of ['2027-01-15', '2027-01-19']) {
    await server.setTime(`${date}T09:00:00Z`);
    await member.postUpdate();
  }
  expect((await member.api.home.get()).streak).toBe(2);
});

test('no absence is recorded on the date the account was created', async () => {
  const member = await createMemberWithStreak();
  expect((await findDayRecord(server, member, '2027-01-08')).status).toBe('off');
});

test('no absence is recorded before the start date', async () => {
  const { member } = await server.createOrganisation({ member: { startDate: '2027-01-13' } });
  await server.setTime('2027-01-14T08:00:00Z');
  const { recentDays } = await member.api.home.get();
  expect(recentDays.filter(({ status }) => status === 'absent')).toMatchObject([
    { date: '2027-01-13' },
  ]);
});

test("the sweep continues after one user's failure", async () => {
  const { healthy, locations } = await server.createOrganisation(
    { broken: { location: 'Annex' }, healthy: {} },
    { locations: [{ name: 'Annex', timezone: 'Europe/London' }] },
  );
  const setZone = (timezone) =>
    server.db
      .updateTable('locations')
      .set({ timezone })
      .where('id', '=', locations.Annex)
      .execute();
  await setZone('Invalid/Zone');

  await server.setTime('2027-01-12T08:00:00Z');
  await setZone('Europe/London');

  expect((await findDayRecord(server, healthy, '2027-01-11')).status).toBe('absent');
});

/** Computes the streak and XP from the stored records alone, independently of the cached row. */
async function replayHistory(user) {
  const records = await server.db
    .selectFrom('day_records')
    .select(['status', 'timing', 'xp'])
    .where('user_id', '=', user.id)
    .orderBy('date')
    .execute();
  const totals = { streak: 0, bestStreak: 0, xp: 0 };
  for (const { status, timing, xp } of records) {
    if (timing === 'on_time') totals.streak += 1;
    if (timing === 'late' || status === 'absent') totals.streak = 0;
    totals.bestStreak = Math.max(totals.bestStreak, totals.streak);
    totals.xp += xp;
  }
  return totals;
}

test('the cached streak equals a replay of history after every post', async () => {
  // The shift starts at 23:00, so that queued posts often arrive after their date has closed.
  const arbitraryPost = fc.record({
    minutesAfterStart: fc.constantFrom(10, 10, 10, 40),
    queuedMinutes: fc.constantFrom(0, 0, 45, 100, 3000),
  });
  const arbitraryDays = fc.array(fc.array(arbitraryPost, { maxLength: 2 }), {
    minLength: 4,
    maxLength: 9,
  });

  await fc.assert(
    fc.asyncProperty(arbitraryDays, async (postsByDay) => {
      const { member } = await server.createOrganisation({
        member: { start: '23:00', end: '23:55' },
      });
      const arrivals = postsByDay.flatMap((posts, dayIndex) =>
        posts.map(({ minutesAfterStart, queuedMinutes }) => ({
          queuedMs: queuedMinutes * MINUTE,
          receivedAt:
            Date.parse(`${addDays('2027-01-11', dayIndex)}T23:00Z`) +
            (minutesAfterStart + queuedMinutes) * MINUTE,
        })),
      );

      for (const { queuedMs, receivedAt } of arrivals.sort(
        (first, second) => first.receivedAt - second.receivedAt,
      )) {
        await server.setTime(new Date(receivedAt).toISOString());
        await member.postUpdate({ queuedMs });
        expect(await member.api.home.get()).toMatchObject(await replayHistory(member));
      }
    }),
    { numRuns: 15 },
  );
});
