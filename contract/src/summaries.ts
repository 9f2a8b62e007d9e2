import * as v from 'valibot';
import { calendarDate, id } from './fields.ts';
import { date, named, uuid } from './replies.ts';
import { route } from './route.ts';
import { attendanceDay, attendanceTotals, postCounts } from './timesheets.ts';

const summaryTotals = v.object({
  ...attendanceTotals.entries,
  xp: v.number(),
  focusDone: v.number(),
  focusCarried: v.number(),
});
export type SummaryTotals = v.InferOutput<typeof summaryTotals>;

const summaryPerson = v.object({
  ...named.entries,
  /** Only the dates that belong to this summary, so a joiner has fewer than seven. */
  days: v.array(attendanceDay),
  totals: summaryTotals,
});
export type SummaryPerson = v.InferOutput<typeof summaryPerson>;

const summaryBlocker = v.object({
  id: uuid,
  text: v.string(),
  person: named,
  raisedOn: date,
  resolvedOn: v.nullable(date),
  updateId: v.nullable(uuid),
});
export type SummaryBlocker = v.InferOutput<typeof summaryBlocker>;

const summary = v.object({
  /** The person or the team. */
  subject: named,
  /** The week's Monday. */
  week: date,
  totals: summaryTotals,
  people: v.array(summaryPerson),
  /** The eight weeks that end with this one, oldest first. */
  trend: v.array(v.object({ week: date, ...postCounts.entries })),
  /** Null for an admin who does not lead the team. */
  blockers: v.nullable(v.array(summaryBlocker)),
});
export type Summary = v.InferOutput<typeof summary>;

/** Any date of the week. The default is the caller's current work date. */
const week = v.optional(calendarDate);

export const summaries = {
  get: route('GET', '/api/summary', "One person's week")
    .input(v.object({ week, userId: v.optional(id), teamId: v.optional(id) }))
    .output(summary),
  getTeam: route('GET', '/api/teams/{id}/summary', "A team's week")
    .input(v.object({ id, week }))
    .output(summary),
};
