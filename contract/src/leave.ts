import { LEAVE_KINDS, LEAVE_PARTS } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { calendarDate, id, queuedWrite } from './fields.ts';
import { date, done, named, uuid } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';
import { createRangeSchema } from './timesheets.ts';

export const leaveForm = v.pipe(
  createRangeSchema({
    /** Given, it also marks a replay. */
    id: v.optional(id),
    userId: v.pipe(v.string('Choose a person'), id),
    kind: v.picklist(LEAVE_KINDS, 'Choose annual, sick, unpaid or other'),
    part: v.optional(v.picklist(LEAVE_PARTS), 'full'),
    ...queuedWrite,
  }),
  v.forward(
    v.check(({ from, to, part }) => part === 'full' || from === to, 'A half day covers one date'),
    ['to'],
  ),
);
export type NewLeave = Omit<v.InferOutput<typeof leaveForm>, keyof typeof queuedWrite>;

export const cancellationForm = v.object({ id, from: v.optional(calendarDate), ...queuedWrite });

const leaveEntry = v.object({
  id: uuid,
  person: named,
  from: date,
  to: date,
  kind: v.picklist(LEAVE_KINDS),
  part: v.picklist(LEAVE_PARTS),
  enteredBy: named,
  /** The first date from which the caller can cancel it, or null if there is none. */
  cancellableFrom: v.nullable(date),
});
export type LeaveEntry = v.InferOutput<typeof leaveEntry>;

const leavePage = v.object({
  items: v.array(leaveEntry),
  /** Pass it as `after` for the next page. */
  nextCursor: v.nullable(uuid),
});
export type LeavePage = v.InferOutput<typeof leavePage>;

/** `upcoming` ends today or later, soonest first. `past` has ended, latest first. */
export const LEAVE_PERIODS = ['upcoming', 'past'] as const;
export type LeavePeriod = (typeof LEAVE_PERIODS)[number];

const paging = { period: v.optional(v.picklist(LEAVE_PERIODS), 'upcoming'), after: v.optional(id) };

export const leave = {
  enter: route('POST', '/api/leave', 'Enter leave for a date range or a half day')
    .input(leaveForm)
    .output(v.object({ id: uuid })),
  cancel: route('POST', '/api/leave/{id}/cancel', 'Cancel leave, or its dates from one on')
    .input(cancellationForm)
    .output(done),
  listOwn: route('GET', '/api/leave', "One's own leave").input(v.object(paging)).output(leavePage),
  listTeam: route('GET', '/api/teams/{id}/leave', "A team's leave")
    .input(v.object({ id, ...paging }))
    .output(leavePage),
  listOrganisation: route('GET', '/api/organisation/leave', "Everyone's leave", ADMIN_ONLY)
    .input(v.object(paging))
    .output(leavePage),
};
