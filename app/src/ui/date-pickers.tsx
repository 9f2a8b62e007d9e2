import { addDays, type CalendarDate, mondayOf, weekOf } from '@standup/domain/calendar-date';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import { useState } from 'react';
import { Button } from './button.tsx';
import { Calendar, type CalendarProps } from './calendar.tsx';
import { formatDate, formatRange, useDateWords } from './dates.ts';
import { type FieldProps, OpenerField } from './field.tsx';
import { Sheet } from './sheet.tsx';
import { Stepper } from './stepper.tsx';
import { useUiStrings } from './strings.ts';

interface DateSheetProps extends CalendarProps {
  title: string;
  onClose: () => void;
  /** Offers Clear, for a date that is optional. */
  onClear?: () => void;
}

export function DateSheet({ title, onClose, onClear, onChange, ...calendar }: DateSheetProps) {
  const t = useUiStrings();
  const choose = (date: CalendarDate | null) => {
    onClose();
    if (date) onChange(date);
    else onClear?.();
  };
  const footer = (
    <>
      {calendar.allows?.(calendar.today) !== false && (
        <Button label={t('today')} onPress={() => choose(calendar.today)} />
      )}
      {onClear && calendar.value !== null && (
        <Button kind="quiet" label={t('clear')} onPress={() => choose(null)} />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Calendar {...calendar} onChange={choose} />
    </Sheet>
  );
}

export function DateField({
  value,
  today,
  allows,
  onChange,
  onClear,
  ...field
}: CalendarProps & FieldProps & { placeholder?: string; onClear?: () => void }) {
  const [open, setOpen] = useState(false);
  const text = value
    ? `${formatDate(value, 'weekdayShort')} ${formatDate(value, 'withYear')}`
    : undefined;
  return (
    <>
      <OpenerField {...field} icon={CalendarDays} text={text} onPress={() => setOpen(true)} />
      {open && (
        <DateSheet
          title={field.label}
          {...{ value, today, allows, onChange, onClear }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

type SteppedDate = CalendarProps & { value: CalendarDate };

export function DateStepper(props: SteppedDate) {
  const t = useUiStrings();
  const words = useDateWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Stepper
        text={words.day(props.value, props.today)}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        atEnd={props.allows?.(addDays(props.value, 1)) === false}
        onStep={(step) => props.onChange(addDays(props.value, step))}
        opens={{ label: t('chooseDate'), icon: CalendarDays, onPress: () => setOpen(true) }}
      />
      {open && <DateSheet {...props} title={t('chooseDate')} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Steps between Mondays, up to the current week. */
export function WeekStepper({ value, today, onChange }: Omit<SteppedDate, 'allows'>) {
  const t = useUiStrings();
  const [open, setOpen] = useState(false);
  const thisWeek = weekOf(today);
  return (
    <>
      <Stepper
        text={value === thisWeek.from ? t('thisWeek') : formatRange(weekOf(value))}
        previousLabel={t('previousWeek')}
        nextLabel={t('nextWeek')}
        atEnd={value >= thisWeek.from}
        onStep={(step) => onChange(addDays(value, 7 * step))}
        opens={{ label: t('chooseDate'), icon: CalendarDays, onPress: () => setOpen(true) }}
      />
      {open && (
        <DateSheet
          title={t('chooseDate')}
          value={value}
          today={today}
          allows={(date) => date <= thisWeek.to}
          onChange={(date) => onChange(mondayOf(date))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
