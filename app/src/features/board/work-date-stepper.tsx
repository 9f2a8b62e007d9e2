import type { CalendarDate } from '@standup/domain/calendar-date';
import { useOnline } from '../../data/reachability.ts';
import { DateStepper } from '../../ui/date-pickers.tsx';
import { useToday } from '../home/use-today.ts';

interface Props {
  /** Undefined stands for today, in `onChange` too, so that an open screen follows midnight. */
  date: CalendarDate | undefined;
  today: CalendarDate | undefined;
  onChange: (date: CalendarDate | undefined) => void;
}

export function WorkDateStepper({ date, today, onChange }: Props) {
  const isOnline = useOnline();
  const localDate = useToday().data?.localDate;
  if (today === undefined) return null;

  // Offline, `today` is that of a cached response, which must not pass for the current date's.
  const isOutdated = !isOnline && localDate !== undefined && localDate > today;
  return (
    <DateStepper
      value={date ?? today}
      today={isOutdated ? localDate : today}
      onChange={(selectedDate) => onChange(selectedDate === today ? undefined : selectedDate)}
    />
  );
}
