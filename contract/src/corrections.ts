import * as v from 'valibot';
import { calendarDate, id, noInput, requiredText } from './fields.ts';
import { date, done, instant, localTime, named } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';

const MAX_REASON_LENGTH = 500;
const HOURS_MESSAGE = 'Enter 0 to 24 hours, with at most two decimals';

export const CORRECTION_STATUSES = ['present', 'absent', 'leave', 'holiday', 'off'] as const;

export const correctionForm = v.pipe(
  v.object({
    writeId: v.optional(id),
    userId: id,
    date: calendarDate,
    status: v.picklist(CORRECTION_STATUSES, 'Choose a status'),
    hours: v.pipe(
      v.number(HOURS_MESSAGE),
      v.minValue(0, HOURS_MESSAGE),
      v.maxValue(24, HOURS_MESSAGE),
      v.check((hours) => Number(hours.toFixed(2)) === hours, HOURS_MESSAGE),
    ),
    reason: requiredText(MAX_REASON_LENGTH, 'Give a reason'),
  }),
  v.forward(
    v.check(
      ({ status, hours }) => status === 'present' || hours === 0,
      'Only a present day has hours',
    ),
    ['hours'],
  ),
);
export type NewCorrection = v.InferOutput<typeof correctionForm>;

const deviceTime = v.object({
  person: named,
  date,
  postedTime: localTime,
  received: v.object({ date, time: localTime }),
});
export type DeviceTime = v.InferOutput<typeof deviceTime>;

const deviceTimeList = v.object({
  /** The oldest ones, when `totalCount` is larger than one page. */
  items: v.array(deviceTime),
  totalCount: v.number(),
  /** When the latest one arrived. */
  receivedThrough: v.nullable(instant),
});
export type DeviceTimeList = v.InferOutput<typeof deviceTimeList>;

const receivedThrough = v.pipe(
  v.string(),
  v.isoTimestamp('Use an ISO 8601 instant'),
  v.transform(Date.parse),
  v.number('Use an ISO 8601 instant'),
);

const acceptedCount = v.object({ acceptedCount: v.number() });

const attendanceLock = v.object({
  lockedThrough: v.nullable(date),
  /** The latest date that has closed for everyone. */
  lockableThrough: date,
});
export type AttendanceLock = v.InferOutput<typeof attendanceLock>;

export const corrections = {
  correctDay: route('POST', '/api/corrections', "Change a day's status or hours, with a reason")
    .input(correctionForm)
    .output(done),
  listDeviceTimes: route('GET', '/api/device-times', 'Device times that the caller can accept')
    .input(noInput)
    .output(deviceTimeList),
  acceptDeviceTime: route('POST', '/api/device-times/accept', "Accept a queued post's device time")
    .input(v.object({ userId: id, date: calendarDate }))
    .output(acceptedCount),
  acceptAllDeviceTimes: route(
    'POST',
    '/api/device-times/accept-all',
    'Accept every device time received up to an instant',
  )
    .input(v.object({ receivedThrough: v.optional(receivedThrough) }))
    .output(acceptedCount),
  getLock: route('GET', '/api/attendance-lock', 'How far attendance is locked', ADMIN_ONLY)
    .input(noInput)
    .output(attendanceLock),
  setLock: route(
    'PUT',
    '/api/attendance-lock',
    'Lock attendance up to a date, or unlock it',
    ADMIN_ONLY,
  )
    .input(v.object({ lockedThrough: v.nullable(calendarDate) }))
    .output(attendanceLock),
};
