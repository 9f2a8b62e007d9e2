import { type CalendarDate, isCalendarDate } from '@standup/domain/calendar-date';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import User from '@lucide/icons/icons/user';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useParams } from '../../navigation/hooks.ts';
import { Chip } from '../../ui/chip.tsx';
import { DateSheet } from '../../ui/date-pickers.tsx';
import { formatDate } from '../../ui/dates.ts';
import { PickerSheet } from '../../ui/picker.tsx';
import { Row } from '../../ui/stack.tsx';
import { useToday } from '../home/use-today.ts';
import { useStrings } from './strings.ts';

interface FilterProps {
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function PersonFilter({ value, onChange }: FilterProps) {
  const t = useStrings();
  const me = useMe();
  const [isOpen, setIsOpen] = useState(false);
  const { data: authors } = useScreenQuery(useSession().queries.search.authors.queryOptions());
  const otherAuthors = authors?.items.filter(({ id }) => id !== me.id) ?? [];
  const options = [
    { value: undefined, label: t('anyone') },
    { value: me.id, label: t('me') },
    ...otherAuthors.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const label = options.find((option) => option.value === value)?.label ?? t('person');

  return (
    <>
      <Chip
        label={label}
        aria-label={`${t('person')}: ${label}`}
        icon={User}
        tone={value ? 'accent' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('person')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface DateFilterProps extends FilterProps {
  bound: 'from' | 'to';
  allows: (date: CalendarDate) => boolean;
}

function DateFilter({ bound, value, allows, onChange }: DateFilterProps) {
  const t = useStrings();
  const today = useToday().data?.localDate;
  const [isOpen, setIsOpen] = useState(false);
  // `value` comes from the URL, so it can be malformed.
  const date = value && isCalendarDate(value) ? value : null;

  return (
    <>
      <Chip
        label={date ? t(`${bound}Date`, { date: formatDate(date, 'withYear') }) : t(bound)}
        icon={CalendarDays}
        tone={date ? 'accent' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && today !== undefined && (
        <DateSheet
          title={t(bound)}
          value={date}
          today={today}
          allows={allows}
          onChange={onChange}
          onClear={() => onChange(undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SearchFilters() {
  const [{ person, from, to }, setParams] = useParams('Search');
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <PersonFilter value={person} onChange={(userId) => setParams({ person: userId })} />
      <DateFilter
        bound="from"
        value={from}
        allows={(date) => !to || date <= to}
        onChange={(date) => setParams({ from: date })}
      />
      <DateFilter
        bound="to"
        value={to}
        allows={(date) => !from || date >= from}
        onChange={(date) => setParams({ to: date })}
      />
    </Row>
  );
}
