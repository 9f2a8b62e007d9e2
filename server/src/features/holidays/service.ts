import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Scope } from '../../services.ts';
import { changeSchedules } from '../attendance/service.ts';
import { everyoneIn } from '../schedules/service.ts';
import { insertManualHoliday } from './store.ts';

export async function addHoliday(
  scope: Scope,
  orgId: string,
  holiday: { date: CalendarDate; name: string },
) {
  return changeSchedules(scope, await everyoneIn(scope, orgId), ({ db }) =>
    insertManualHoliday(db, orgId, holiday),
  );
}
