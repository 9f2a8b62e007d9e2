import { hoursOf, type Shift } from './shift.ts';
import type { DayStatus, LeaveKind, LeavePart, Timing } from './vocabulary.ts';

export interface AttendanceDay {
  status: DayStatus;
  timing: Timing | null;
  hours: number;
  leave: { kind: LeaveKind; part: LeavePart } | null;
}

/** Counts of expected updates. */
export interface PostCounts {
  onTime: number;
  late: number;
  missed: number;
}

/** Apart from `hours` and the post counts, each value is in days, and a half day is 0.5. */
export interface AttendanceTotals extends PostCounts, Record<DayStatus, number> {
  hours: number;
  leaveByKind: Record<LeaveKind, number>;
}

export type DisplayStatus = DayStatus | Timing;

/** The status, with `present` replaced by the timing where the day has a timed post. */
export function getDisplayStatus(day: Pick<AttendanceDay, 'status' | 'timing'>): DisplayStatus {
  return day.status === 'present' && day.timing ? day.timing : day.status;
}

/** The hours of a present day: the shift's length, halved by a half day of leave. */
export function getScheduledHours(shift: Shift, leave: AttendanceDay['leave']): number {
  return hoursOf(shift, leave && leave.part !== 'full' ? 0.5 : 1);
}

/** The fraction of the day that counts as leave: 0, 0.5 or 1. */
export function getLeaveFraction({ status, leave }: AttendanceDay): number {
  if (status === 'leave') return 1;
  const isWorkingDay = status !== 'off' && status !== 'holiday';
  return isWorkingDay && leave && leave.part !== 'full' ? 0.5 : 0;
}

/** A day that was corrected to leave has no leave entry, and counts as `other`. */
export function getLeaveKind(day: AttendanceDay): LeaveKind | null {
  return getLeaveFraction(day) > 0 ? (day.leave?.kind ?? 'other') : null;
}

/** An item stands for `dayCount` days, or for one. */
export function countPosts(
  days: (Pick<AttendanceDay, 'status' | 'timing'> & { dayCount?: number })[],
): PostCounts {
  const countDays = (status: DisplayStatus) =>
    days
      .filter((day) => getDisplayStatus(day) === status)
      .reduce((sum, { dayCount = 1 }) => sum + dayCount, 0);
  return { onTime: countDays('on_time'), late: countDays('late'), missed: countDays('absent') };
}

export function sumAttendance(days: AttendanceDay[]): AttendanceTotals {
  const daysByStatus = { present: 0, absent: 0, leave: 0, holiday: 0, off: 0, pending: 0 };
  const leaveByKind = { annual: 0, sick: 0, unpaid: 0, other: 0 };
  for (const day of days) {
    const leaveFraction = getLeaveFraction(day);
    const leaveKind = getLeaveKind(day);
    daysByStatus[day.status] += 1 - leaveFraction;
    daysByStatus.leave += leaveFraction;
    if (leaveKind) leaveByKind[leaveKind] += leaveFraction;
  }
  const hours = sumDecimals(days.map((day) => day.hours));
  return { ...countPosts(days), ...daysByStatus, leaveByKind, hours };
}

/** Adds values of at most two decimal places with no floating-point error. */
export function sumDecimals(values: number[]): number {
  return values.reduce((sum, value) => sum + Math.round(value * 100), 0) / 100;
}

export function countExpectedPosts({ onTime, late, missed }: PostCounts): number {
  return onTime + late + missed;
}

/** A whole percentage, or null when no update was expected. */
export function getOnTimePercentage(counts: PostCounts): number | null {
  const expectedCount = countExpectedPosts(counts);
  return expectedCount === 0 ? null : Math.round((100 * counts.onTime) / expectedCount);
}
