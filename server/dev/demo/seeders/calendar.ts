import { addDays, mondayOf } from '@standup/domain/calendar-date';
import { DAY, HOUR } from '@standup/domain/time';
import { getCalendarSettings } from '../../../src/features/calendar/service.ts';
import { declareHoliday } from '../../../src/features/holidays/admin-service.ts';
import { previewSaturdays, scheduleSaturdays } from '../../../src/features/saturdays/service.ts';
import type { ActorScope } from '../../../src/http/context.ts';
import { reachable } from '../../../src/refusal.ts';
import type { DemoContext, DemoEvent } from '../seeder.ts';

async function scheduleBengaluruSaturdays(scope: ActorScope, firstDate: string) {
  const { locations } = await getCalendarSettings(scope, scope.actor.orgId);
  const { id: locationId } = reachable(locations.find(({ name }) => name === 'Bengaluru'));
  const audience = { locationId, teamId: null };
  const items = await previewSaturdays(scope, {
    ...audience,
    pattern: { kind: 'monthly', ordinals: ['first', 'third'] },
    from: firstDate,
    to: addDays(firstDate, 120),
  });
  const dates = items.filter(({ holidayName }) => holidayName === null).map(({ date }) => date);
  await scheduleSaturdays(scope, { ...audience, dates, shift: { start: '10:00', end: '14:00' } });
}

/** No head office date is in the week of the first start, whose board and streaks are fixed. */
export function listCalendarEvents(context: DemoContext): DemoEvent[] {
  const { users, createdAt, firstStartAt, firstStartDate } = context;
  const getDate = (weekOffset: number, weekday: number) =>
    addDays(mondayOf(firstStartDate), 7 * weekOffset + weekday - 1);

  const holidays = [
    { name: "Founders' Day", date: getDate(-4, 5) },
    { name: 'Wellbeing Day', date: getDate(3, 5) },
    { name: 'Volunteering Day', date: getDate(9, 1) },
  ];
  const holidayEvents = holidays.map((holiday, index): DemoEvent => ({
    key: `holiday/${holiday.date}`,
    actor: 'grace',
    at: createdAt + (index + 1) * HOUR,
    run: (scope) => declareHoliday(scope, { ...holiday, locationId: null }),
  }));

  return [
    ...holidayEvents,
    {
      key: 'saturdays/bengaluru',
      actor: 'grace',
      at: createdAt + DAY,
      run: (scope) => scheduleBengaluruSaturdays(scope, getDate(-4, 1)),
    },
    {
      key: 'saturdays/release',
      actor: 'grace',
      at: firstStartAt - 2 * DAY,
      run: (scope) =>
        scheduleSaturdays(scope, {
          dates: [getDate(5, 6)],
          teamId: users.daniel.teamId,
          locationId: null,
          shift: null,
        }),
    },
  ];
}
