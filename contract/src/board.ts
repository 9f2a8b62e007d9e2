import { DAY_STATUSES } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { calendarDate, id } from './fields.ts';
import { date, dayLeave, instant, localTime, named, uuid } from './replies.ts';
import { route } from './route.ts';
import { posting, readState } from './updates.ts';

const row = v.object({
  userId: uuid,
  name: v.string(),
  workDate: date,
  status: v.picklist(DAY_STATUSES),
  holidayName: v.nullable(v.string()),
  leave: v.nullable(dayLeave),
  deadline: v.nullable(instant),
  deadlineTime: v.nullable(localTime),
  ...posting.entries,
  /** Null before the post, and for an admin who does not lead the team. */
  update: v.nullable(
    v.object({ id: uuid, firstLine: v.string(), openBlockers: v.number(), readState }),
  ),
});
export type BoardRow = v.InferOutput<typeof row>;

const teamBoard = v.object({
  team: named,
  date,
  /** The date that stands for "each person's current work date". */
  today: date,
  lead: v.nullable(row),
  onTime: v.array(row),
  late: v.array(row),
  notPosted: v.array(row),
  off: v.array(row),
  openBlockers: v.nullable(v.number()),
});
export type Board = v.InferOutput<typeof teamBoard>;

export const board = {
  get: route('GET', '/api/teams/{id}/board', 'Who has posted, today or on a date')
    .input(v.object({ id, date: v.optional(calendarDate) }))
    .output(teamBoard),
};
