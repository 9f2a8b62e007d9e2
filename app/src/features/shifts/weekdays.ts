import { addDays } from '@standup/domain/calendar-date';
import type { ShiftRange } from '@standup/domain/weekly-shifts';
import { formatDate } from '../../ui/dates.ts';

const REFERENCE_SUNDAY = '2023-12-31';

export function formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort' = 'weekday') {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

export function formatWeekdayRange({ firstWeekday, lastWeekday }: ShiftRange): string {
  if (firstWeekday === lastWeekday) return formatWeekday(firstWeekday);
  return `${formatWeekday(firstWeekday)} – ${formatWeekday(lastWeekday)}`;
}
