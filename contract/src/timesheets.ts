import { type DateRange, daysBetween } from '@standup/domain/calendar-date';
import { LIMITS } from '@standup/domain/limits';
import { DAY_KINDS, DAY_STATUSES, LEAVE_KINDS, TIMINGS } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { calendarDate, id } from './fields.ts';
import { date, dayLeave, download, instant, localTime, named, shift, uuid } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';
import { posting } from './updates.ts';

/** An object schema with `entries` and an ordered range `from`-`to` of at most a year. */
export function createRangeSchema<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.pipe(
    v.object({ ...entries, from: calendarDate, to: calendarDate }),
    v.rawCheck(({ dataset, addIssue }) => {
      if (dataset.issues) return;
      const { from, to } = dataset.value as DateRange;
      const addRangeIssue = (message: string) =>
        addIssue({
          message,
          path: [{ type: 'object', origin: 'value', input: { from, to }, key: 'to', value: to }],
        });
      if (to < from) addRangeIssue('The last day cannot be before the first');
      if (daysBetween(from, to) >= LIMITS.timesheetDays) {
        addRangeIssue(`Choose at most ${LIMITS.timesheetDays} days`);
      }
    }),
  );
}

export const postCounts = v.object({ onTime: v.number(), late: v.number(), missed: v.number() });

/** Statuses are counted in days, and a half day is 0.5. */
export const attendanceTotals = v.object({
  ...postCounts.entries,
  ...v.entriesFromList(DAY_STATUSES, v.number()),
  leaveByKind: v.object(v.entriesFromList(LEAVE_KINDS, v.number())),
  hours: v.number(),
});

export const attendanceDay = v.object({
  date,
  status: v.picklist(DAY_STATUSES),
  /** Scheduled, not clocked. */
  hours: v.number(),
  timing: v.nullable(v.picklist(TIMINGS)),
  leave: v.nullable(dayLeave),
});

const timesheetDay = v.object({
  ...attendanceDay.entries,
  ...posting.entries,
  kind: v.picklist(DAY_KINDS),
  holidayName: v.nullable(v.string()),
  /** The whole shift, before any leave. */
  shift: v.nullable(shift),
  /** False outside employment and before the account existed. */
  tracked: v.boolean(),
  /** The work date has closed. */
  final: v.boolean(),
  locked: v.boolean(),
  corrected: v.boolean(),
});
export type TimesheetDay = v.InferOutput<typeof timesheetDay>;

const timesheet = v.object({
  person: named,
  days: v.array(timesheetDay),
  totals: attendanceTotals,
  lockedThrough: v.nullable(date),
});
export type Timesheet = v.InferOutput<typeof timesheet>;

const attribution = v.object({ by: v.string(), at: instant });

const dayDetail = v.object({
  ...timesheetDay.entries,
  person: named,
  teamName: v.nullable(v.string()),
  locationName: v.nullable(v.string()),
  zone: v.string(),
  deadlineTime: v.nullable(localTime),
  received: v.nullable(v.object({ date, time: localTime })),
  xp: v.number(),
  streakEffect: v.picklist(['extend', 'reset', 'skip']),
  /** Null without an update, and for a caller who cannot read it. */
  updateId: v.nullable(uuid),
  leaveEntered: v.nullable(attribution),
  deviceTimeAccepted: v.nullable(attribution),
  /** Newest first. The first one is in force. */
  corrections: v.array(
    v.object({
      ...attribution.entries,
      id: uuid,
      status: v.picklist(DAY_STATUSES),
      hours: v.number(),
      reason: v.string(),
    }),
  ),
  can: v.object({ correct: v.boolean(), acceptDeviceTime: v.boolean(), enterLeave: v.boolean() }),
});
export type DayDetail = v.InferOutput<typeof dayDetail>;

const personTotals = v.object({
  ...named.entries,
  employeeId: v.nullable(v.string()),
  teamNames: v.array(v.string()),
  totals: attendanceTotals,
});
export type PersonTotals = v.InferOutput<typeof personTotals>;

const totalsPage = v.object({
  items: v.array(personTotals),
  /** Pass it as `after` for the next page. */
  nextCursor: v.nullable(uuid),
  lockedThrough: v.nullable(date),
});
export type TotalsPage = v.InferOutput<typeof totalsPage>;

export const CSV_LAYOUTS = ['days', 'totals'] as const;
export type CsvLayout = (typeof CSV_LAYOUTS)[number];

const layout = v.optional(v.picklist(CSV_LAYOUTS), 'days');
const after = v.optional(id);
/** `userId` defaults to the caller. `teamId` keeps only the days recorded with that team. */
const personFilter = { userId: v.optional(id), teamId: v.optional(id) };

export const timesheets = {
  get: route('GET', '/api/timesheet', "One person's days, hours and totals")
    .input(createRangeSchema(personFilter))
    .output(timesheet),
  getDay: route('GET', '/api/timesheet/{userId}/{date}', 'Why a day has its status and hours')
    .input(v.object({ userId: id, date: calendarDate }))
    .output(dayDetail),
  listTeamTotals: route('GET', '/api/teams/{id}/timesheet', "A team's totals per person, by name")
    .input(createRangeSchema({ id, after }))
    .output(totalsPage),
  listOrganisationTotals: route(
    'GET',
    '/api/organisation/timesheet',
    "Everyone's totals, by name",
    ADMIN_ONLY,
  )
    .input(createRangeSchema({ after }))
    .output(totalsPage),
  exportPerson: route('GET', '/api/timesheet.csv', "One person's timesheet as CSV")
    .input(createRangeSchema({ ...personFilter, layout }))
    .output(download),
  exportTeam: route('GET', '/api/teams/{id}/timesheet.csv', "A team's timesheet as CSV")
    .input(createRangeSchema({ id, layout }))
    .output(download),
  exportOrganisation: route(
    'GET',
    '/api/organisation/timesheet.csv',
    "The organisation's timesheet as CSV",
    ADMIN_ONLY,
  )
    .input(createRangeSchema({ layout }))
    .output(download),
};
