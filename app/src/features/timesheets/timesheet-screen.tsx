import { type CalendarDate, isCalendarDate, monthOf } from '@standup/domain/calendar-date';
import * as v from 'valibot';
import { useMe } from '../../data/use-me.ts';
import { useParams } from '../../navigation/hooks.ts';
import { FilterBar } from '../attendance/filter-bar.tsx';
import { ScopePicker } from '../attendance/scope-picker.tsx';
import { getDefaultScope, getScopeTeamId, OWN_SCOPE } from '../attendance/scope.ts';
import { WithWorkDate } from '../attendance/with-work-date.tsx';
import { GroupTimesheet } from './group-timesheet.tsx';
import { PeriodPicker, rangeSchema } from './period-picker.tsx';
import { PersonTimesheet } from './person-timesheet.tsx';
import { useStrings } from './strings.ts';

function ScopedTimesheet({ today }: { today: CalendarDate }) {
  const me = useMe();
  const [params, setParams] = useParams('Timesheet');
  const { of: scope = getDefaultScope(me), person, day = '' } = params;
  const parsedRange = v.safeParse(rangeSchema, params);
  const range = parsedRange.success
    ? parsedRange.output
    : monthOf(isCalendarDate(day) ? day : today);

  const filters = (
    <FilterBar>
      {!person && (
        <ScopePicker
          withOrganisation
          value={scope}
          onChange={(of) => setParams({ of, day: undefined })}
        />
      )}
      <PeriodPicker
        value={range}
        today={today}
        onChange={(nextRange) => setParams({ ...nextRange, day: undefined })}
      />
    </FilterBar>
  );

  if (!person && scope !== OWN_SCOPE)
    return <GroupTimesheet scope={scope} range={range} filters={filters} />;
  return (
    <PersonTimesheet
      userId={person ?? me.id}
      teamId={getScopeTeamId(params.of)}
      range={range}
      today={today}
      filters={filters}
    />
  );
}

export function TimesheetScreen() {
  const t = useStrings();
  return (
    <WithWorkDate title={t('title')}>{(today) => <ScopedTimesheet today={today} />}</WithWorkDate>
  );
}
