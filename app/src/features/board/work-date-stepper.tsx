import type { CalendarDate } from '@standup/domain/calendar-date';
import { DateStepper } from '../../ui/date-pickers.tsx';

interface Props {
  /** Undefined stands for today, in `onChange` too, so that an open screen follows midnight. */
  date: CalendarDate | undefined;
  today: CalendarDate | undefined;
  onChange: (date: CalendarDate | undefined) => void;
}

export function WorkDateStepper({ date, today, onChange }: Props) {
  if (today === undefined) return null;
  return (
    <DateStepper
      value={date ?? today}
      today={today}
      onChange={(selectedDate) => onChange(selectedDate === today ? undefined : selectedDate)}
    />
  );
}
