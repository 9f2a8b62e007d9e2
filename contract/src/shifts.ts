import { isAllowedShift, LATEST_OVERNIGHT_END } from '@standup/domain/shift';
import * as v from 'valibot';
import { id, wallTime } from './fields.ts';
import { scheduleChange } from './organisation.ts';
import { ADMIN_ONLY, route } from './route.ts';

export const OVERNIGHT_END_MESSAGE = `An overnight shift must end by ${LATEST_OVERNIGHT_END}`;

const weeklyShift = v.object({
  weekday: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7)),
  start: wallTime,
  end: wallTime,
});

export const weeklyShifts = v.pipe(
  v.array(weeklyShift),
  v.check(
    (items) => new Set(items.map(({ weekday }) => weekday)).size === items.length,
    'Give each weekday at most one shift',
  ),
  v.everyItem((item) => isAllowedShift(item), OVERNIGHT_END_MESSAGE),
);

export const selectedUserIds = v.pipe(
  v.array(id),
  v.nonEmpty('Select at least one person'),
  v.maxLength(1000, 'Select at most 1,000 people at a time'),
  v.transform((userIds) => [...new Set(userIds)]),
);

/** The active people whose shifts are replaced. */
const shiftTarget = v.variant(
  'kind',
  [
    v.object({ kind: v.literal('people'), userIds: selectedUserIds }),
    v.object({ kind: v.literal('team'), teamId: id }),
    v.object({ kind: v.literal('location'), locationId: id }),
    v.object({ kind: v.literal('organisation') }),
  ],
  'Choose whose shift to set',
);
export type ShiftTarget = v.InferOutput<typeof shiftTarget>;

export const shiftsForm = v.object({ target: shiftTarget, shifts: weeklyShifts });

export const shifts = {
  set: route('PUT', '/api/shifts', 'Replace the weekly shifts of one person or many', ADMIN_ONLY)
    .input(shiftsForm)
    .output(v.object({ ...scheduleChange.entries, peopleCount: v.number() })),
};
