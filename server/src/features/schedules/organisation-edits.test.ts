import { addDays } from '@standup/domain/calendar-date';
import { HOUR, isoOf } from '@standup/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ADMIN, createWeekdayShifts } from '../../../test/administration.ts';
import { countStatements } from '../../../test/count-statements.ts';
import { findDayRecord } from '../../../test/day-records.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import {
  changeOrganisationSchedules,
  changeSchedules,
} from '../attendance/schedule-edit-service.ts';
import { settleUsers } from '../attendance/settle.ts';
import { insertPattern, saveOrganisationPattern } from '../shifts/store.ts';

const server = await startSuiteServer();

const START_TIME = '2027-01-14T06:00:00Z';
const SATURDAY = '2027-01-16';

/** Even indexes are in the team Core, and odd ones in Sales. */
async function createOrganisation(memberCount) {
  const keys = Array.from({ length: memberCount }, (_, index) => `member${index}`);
  const entries = keys.map((key, index) => [key, { team: index % 2 === 0 ? 'Core' : 'Sales' }]);
  const organisation = await server.createOrganisation(
    { admin: ADMIN, ...Object.fromEntries(entries) },
    { createdAt: START_TIME, locations: [{ name: 'Annex', timezone: 'Europe/London' }] },
  );
  return { ...organisation, members: keys.map((key) => organisation[key]) };
}

test('an edit takes the same number of statements for 2 users and for 300', async () => {
  async function countEditStatements(memberCount) {
    const { admin } = await createOrganisation(memberCount);
    await admin.getToken();
    return countStatements(() => admin.api.organisation.update({ cutoffMinutes: 15 }));
  }

  expect(await countEditStatements(300)).toBe(await countEditStatements(2));
});

test('an edit that moves the deadline into the past keeps the plan of every user', async () => {
  const { admin, members } = await createOrganisation(3);
  await server.setTime('2027-01-15T09:20:00Z');

  await admin.api.organisation.update({ cutoffMinutes: 15 });

  for (const member of members) expect((await member.postUpdate()).timing).toBe('on_time');
});

test.each([
  ['the same as at first', '10:00', '09:00', ['09:30', '10:15']],
  ['later', '09:00', '10:00', ['10:15', '09:30']],
])(
  "an edit distinguishes a user whose start is %s, after everyone's was set",
  async (_label, sharedStart, ownStart, expectedDeadlines) => {
    const { admin, members, member0 } = await createOrganisation(2);
    const setShifts = (target, start) =>
      admin.api.shifts.set({ target, shifts: createWeekdayShifts(start, '17:00') });
    await setShifts({ kind: 'organisation' }, sharedStart);
    await setShifts({ kind: 'people', userIds: [member0.id] }, ownStart);
    await server.setTime('2027-01-14T09:20:00Z');

    await admin.api.organisation.update({ cutoffMinutes: 15 });

    const homes = await Promise.all(members.map(({ api }) => api.home.get()));
    expect(homes.map(({ schedule }) => schedule[0].deadlineTime)).toEqual(expectedDeadlines);
  },
);

test('an edit first closes a date that the sweep has not reached', async () => {
  const { admin, member0 } = await createOrganisation(1);
  server.clock.stoppedAt = Date.parse(`${SATURDAY}T00:00:30Z`);

  await admin.api.shifts.set({ target: { kind: 'organisation' }, shifts: [] });

  expect((await findDayRecord(server, member0, '2027-01-15')).status).toBe('absent');
});

const PERSONAL_CHANGES = {
  post: ({ member }) => member.postUpdate(),
  takeMorningOff: async ({ member, workDate }) => {
    const { items } = await member.api.leave.listOwn({ period: 'upcoming' });
    if (items.length > 0) return;
    const leave = { from: workDate, to: workDate, kind: 'annual', part: 'morning' };
    await member.api.leave.enter({ userId: member.id, ...leave });
  },
  setShifts: ({ admin, member, shifts }) =>
    admin.api.shifts.set({ target: { kind: 'people', userIds: [member.id] }, shifts }),
  setLastDay: ({ admin, member, workDate }) =>
    admin.api.people.update({ id: member.id, lastDay: addDays(workDate, 1) }),
  moveToLocation: ({ admin, member, locations }) =>
    admin.api.people.move({ userIds: [member.id], locationId: locations.Annex }),
  addTeamSaturday: ({ admin, teams, shifts: [shift] }) =>
    admin.api.saturdays.add({ dates: [SATURDAY], teamId: teams.Core, shift }),
};

const ORGANISATION_EDITS = {
  setCutoff: (db, { orgId, cutoffMinutes }) =>
    db
      .updateTable('organisations')
      .set({ cutoff_minutes: cutoffMinutes })
      .where('id', '=', orgId)
      .execute(),
  setZone: (db, { orgId, timezone }) =>
    db.updateTable('organisations').set({ timezone }).where('id', '=', orgId).execute(),
  setShifts: async (db, { orgId, shifts }) =>
    saveOrganisationPattern(db, orgId, await insertPattern(db, orgId, shifts)),
};

const arbitraryShifts = fc.constantFrom(
  createWeekdayShifts('09:00', '17:00'),
  createWeekdayShifts('22:00', '06:00'),
  createWeekdayShifts('00:30', '08:30'),
);
const arbitraryStep = fc.record({
  elapsedHours: fc.constantFrom(0, 0, 4, 9),
  changes: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(PERSONAL_CHANGES)),
      memberIndex: fc.nat(3),
      shifts: arbitraryShifts,
    }),
    { maxLength: 2 },
  ),
  edit: fc.record({
    name: fc.constantFrom(...Object.keys(ORGANISATION_EDITS)),
    cutoffMinutes: fc.constantFrom(0, 720),
    timezone: fc.constantFrom('Asia/Tokyo', 'America/New_York'),
    shifts: arbitraryShifts,
  }),
});

/** Settles the users before it reads the records, which writes those of their shared plans. */
async function readAttendance(scope, userIds) {
  const { db } = scope;
  const selectRows = (table) =>
    db.selectFrom(table).where('user_id', 'in', userIds).orderBy('user_id');
  const standings = await selectRows('standings')
    .select(['closed_through', 'next_close_at'])
    .execute();
  await settleUsers(scope, userIds);
  return {
    standings,
    records: await selectRows('day_records').selectAll().orderBy('date').execute(),
  };
}

async function runAndRollBack(operation) {
  const transaction = await server.db.startTransaction().execute();
  try {
    return await operation({ ...server.createScope(), db: transaction });
  } finally {
    await transaction.rollback().execute();
  }
}

async function listOpenUserIds(orgId) {
  const rows = await server.db
    .selectFrom('standings')
    .select('user_id')
    .where('org_id', '=', orgId)
    .where('next_close_at', 'is not', null)
    .execute();
  return rows.map((row) => row.user_id);
}

test('after any history, an edit by schedule key equals the same edit by user', async () => {
  const property = fc.asyncProperty(
    fc.array(arbitraryStep, { minLength: 5, maxLength: 5 }),
    async (steps) => {
      const organisation = await createOrganisation(4);
      const { orgId, members } = organisation;

      for (const { elapsedHours, changes, edit } of steps) {
        await server.setTime(isoOf(server.clock.now() + elapsedHours * HOUR));
        for (const { name, memberIndex, shifts } of changes) {
          const member = members[memberIndex];
          const { workDate } = await member.api.home.get();
          await PERSONAL_CHANGES[name]({ ...organisation, member, workDate, shifts });
        }
        const runEdit = ({ db }) => ORGANISATION_EDITS[edit.name](db, { orgId, ...edit });
        const userIds = await listOpenUserIds(orgId);
        const expected = await runAndRollBack(async (scope) => ({
          ...(await changeSchedules(scope, userIds, runEdit)),
          ...(await readAttendance(scope, userIds)),
        }));

        const change = await changeOrganisationSchedules(server.createScope(), { orgId }, runEdit);

        const attendance = await runAndRollBack((scope) => readAttendance(scope, userIds));
        expect({ ...change, ...attendance }).toEqual(expected);
      }
    },
  );
  await fc.assert(property, { numRuns: 12 });
});
