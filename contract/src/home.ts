import { DAY_KINDS, DAY_STATUSES, TIMINGS } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { noInput } from './fields.ts';
import { focusItem } from './focus.ts';
import { date, dayLeave, instant, localTime, shift, uuid } from './replies.ts';
import { route } from './route.ts';
import { posting, updateText } from './updates.ts';

const scheduledDay = v.object({
  date,
  kind: v.picklist(DAY_KINDS),
  holidayName: v.nullable(v.string()),
  leave: v.nullable(dayLeave),
  /** What is left to work beside any leave. Null on a free day, as are deadline and reminder. */
  shift: v.nullable(shift),
  deadline: v.nullable(instant),
  deadlineTime: v.nullable(localTime),
  remindAt: v.nullable(instant),
  closesAt: instant,
  /** Local midnight after the date. It differs from `closesAt` around night shifts. */
  midnight: instant,
});
export type ScheduledDay = v.InferOutput<typeof scheduledDay>;

const overview = v.object({
  workDate: date,
  shift: v.nullable(shift),
  focus: v.array(focusItem),
  openBlockers: v.number(),
  streak: v.number(),
  bestStreak: v.number(),
  xp: v.number(),
  unreadNotifications: v.number(),
  update: v.nullable(
    v.object({ id: uuid, shared: v.boolean(), ...updateText.entries, ...posting.entries }),
  ),
  /** When the user's latest update was first posted. */
  lastPostedAt: v.nullable(instant),
  /** The seven days that end with the work date. */
  recentDays: v.array(
    v.object({ date, status: v.picklist(DAY_STATUSES), timing: v.nullable(v.picklist(TIMINGS)) }),
  ),
  /** From the work date on, so that a device needs neither a connection nor a zone table. */
  schedule: v.array(scheduledDay),
});
export type Home = v.InferOutput<typeof overview>;

export const home = {
  get: route('GET', '/api/home', 'Today, the streak, focus items and the coming weeks')
    .input(noInput)
    .output(overview),
};
