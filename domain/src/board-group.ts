import type { DayStatus, Timing } from './vocabulary.ts';

export const BOARD_GROUPS = ['onTime', 'late', 'notPosted', 'off'] as const;
export type BoardGroup = (typeof BOARD_GROUPS)[number];

export function boardGroupOf(day: { status: DayStatus; timing: Timing | null }): BoardGroup {
  if (day.timing) return day.timing === 'on_time' ? 'onTime' : 'late';
  return ['off', 'holiday', 'leave'].includes(day.status) ? 'off' : 'notPosted';
}
