import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Scope } from '../../services.ts';
import { changeSchedules } from '../attendance/service.ts';
import { everyoneIn } from '../schedules/service.ts';
import { insertWorkingSaturday } from './store.ts';

export async function addWorkingSaturday(scope: Scope, orgId: string, date: CalendarDate) {
  return changeSchedules(scope, await everyoneIn(scope, orgId), ({ db }) =>
    insertWorkingSaturday(db, orgId, date),
  );
}
