import type { CalendarChange } from '@standup/contract/calendar';
import type { HolidayChange, NewHoliday } from '@standup/contract/holidays';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { formatDateText } from '@standup/domain/date-text';
import { isLocked } from '@standup/domain/settlement';
import type { ActorScope } from '../../http/context.ts';
import { reachable, Refusal } from '../../refusal.ts';
import { recordAuditEvents } from '../audit/service.ts';
import {
  changeCalendarDates,
  excuseHolidayAbsences,
  getCalendarSettings,
} from '../calendar/service.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { addHoliday, getHolidayCoverage } from './service.ts';
import { deleteHoliday, findHoliday, updateObserved } from './store.ts';

function formatHoliday({ name, date }: { name: string; date: CalendarDate }): string {
  return `${name} on ${formatDateText(date)}`;
}

function formatExcusedSuffix(excusedCount: number): string {
  if (excusedCount === 0) return '';
  return `, which excused ${excusedCount} ${excusedCount === 1 ? 'absence' : 'absences'}`;
}

async function assertUnlocked(scope: ActorScope, date: CalendarDate): Promise<void> {
  if (!isLocked(await getCalendarSettings(scope, scope.actor.orgId), date)) return;
  const message = `Attendance for ${formatDateText(date)} is locked. Unlock it first.`;
  throw new Refusal(409, 'DATE_LOCKED', message, { fields: { date: message } });
}

export function declareHoliday(outerScope: ActorScope, holiday: NewHoliday) {
  return withOrganisationLock(outerScope, async (scope) => {
    const { orgId } = scope.actor;
    const { site } = await getCalendarSettings(scope, orgId, holiday.locationId);
    await assertUnlocked(scope, holiday.date);

    const change = await addHoliday(scope, orgId, holiday);
    const audience = site.id ? site.name : 'everyone';
    await recordAuditEvents(scope, {
      action: 'holiday.added',
      summary: `Added the holiday ${formatHoliday(holiday)} for ${audience}${formatExcusedSuffix(change.excusedCount)}`,
    });
    return change;
  });
}

export function setHolidayObserved(
  outerScope: ActorScope,
  { id, observed }: { id: string; observed: boolean },
): Promise<HolidayChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const { orgId } = scope.actor;
    const holiday = reachable(await findHoliday(scope.db, orgId, id));
    await assertUnlocked(scope, holiday.date);

    const coverage = await getHolidayCoverage(scope, orgId, holiday);
    const change = await changeCalendarDates(scope, coverage, [holiday.date], ({ db }) =>
      updateObserved(db, id, observed),
    );
    if (holiday.observed === observed) return { ...change, excusedCount: 0 };

    const excusedCount = observed ? await excuseHolidayAbsences(scope, coverage, holiday) : 0;
    const state = observed ? 'observed' : 'not observed';
    await recordAuditEvents(scope, {
      action: observed ? 'holiday.observed' : 'holiday.not_observed',
      summary: `Marked ${formatHoliday(holiday)} as ${state}${formatExcusedSuffix(excusedCount)}`,
    });
    return { ...change, excusedCount };
  });
}

export function removeHoliday(outerScope: ActorScope, id: string): Promise<CalendarChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const { orgId } = scope.actor;
    const holiday = reachable(await findHoliday(scope.db, orgId, id));
    if (holiday.source === 'provider') {
      const message = 'A public holiday cannot be removed. Mark it as not observed.';
      throw new Refusal(409, 'PUBLIC_HOLIDAY', message);
    }
    await assertUnlocked(scope, holiday.date);

    const coverage = await getHolidayCoverage(scope, orgId, holiday);
    const change = await changeCalendarDates(scope, coverage, [holiday.date], ({ db }) =>
      deleteHoliday(db, id),
    );
    await recordAuditEvents(scope, {
      action: 'holiday.removed',
      summary: `Removed the holiday ${formatHoliday(holiday)}`,
    });
    return change;
  });
}
