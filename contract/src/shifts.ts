import { isAllowedShift, LATEST_OVERNIGHT_END } from '@standup/domain/shift';
import * as v from 'valibot';
import { wallTime } from './fields.ts';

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
  v.everyItem(
    (item) => isAllowedShift(item),
    `An overnight shift must end by ${LATEST_OVERNIGHT_END}`,
  ),
);

export const shifts = {};
