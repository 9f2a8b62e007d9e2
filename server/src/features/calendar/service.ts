import type { CalendarChange } from '@standup/contract/calendar';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { DayStatus } from '@standup/domain/vocabulary';
import { localDateAt } from '@standup/domain/zone';
import { transact } from '../../db/transaction.ts';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import {
  changeOrganisationSchedules,
  changeSchedules,
  recordSharedPlans,
} from '../attendance/schedule-edit-service.ts';
import { excuseAbsences, withPeopleLocked } from '../attendance/service.ts';
import { getLedgerRange } from '../attendance/settle.ts';
import { datesAround } from '../schedules/service.ts';
import {
  type Coverage,
  findCalendarSettings,
  findCoveredUserIds,
  findExcusableDays,
  findUsedLocationIds,
} from './store.ts';

export type { Coverage };

/** A location, or with a null `id` the organisation's defaults for users without one. */
export interface Site {
  id: string | null;
  name: string;
  timezone: string;
  country: string | null;
  region: string | null;
}

/** The organisation's sites. `site` and `today` are those of `locationId`, which must be one. */
export async function getCalendarSettings(
  { db, now }: Scope,
  orgId: string,
  locationId: string | null = null,
) {
  const { locations, lockedThrough, ...defaults } = await findCalendarSettings(db, orgId);
  const sites: Site[] = [{ id: null, ...defaults }, ...locations];
  const site = reachable(sites.find(({ id }) => id === locationId));
  return { sites, locations, lockedThrough, site, today: localDateAt(site.timezone, now) };
}

export function createCoverage(
  orgId: string,
  { locationId, teamId }: { locationId: string | null; teamId?: string | null },
): Coverage {
  return { orgId, locationIds: locationId ? [locationId] : undefined, teamId: teamId ?? undefined };
}

/** The sites at which covered users work. With no such user, every site that `coverage` allows. */
export async function listCoveredSites(scope: Scope, coverage: Coverage): Promise<Site[]> {
  const { sites } = await getCalendarSettings(scope, coverage.orgId);
  const allowedSites = sites.filter(({ id }) => coverage.locationIds?.includes(id) ?? true);
  const usedIds = await findUsedLocationIds(scope.db, coverage);
  return usedIds.length > 0 ? sites.filter(({ id }) => usedIds.includes(id)) : allowedSites;
}

async function runCalendarEdit(
  scope: Scope,
  coverage: Coverage,
  dates: CalendarDate[],
  edit: (scope: Scope) => Promise<unknown>,
): Promise<CalendarChange> {
  const lastLedgerDate = getLedgerRange(scope.now).to;
  // Later dates cannot affect an open work day, so no user is locked.
  if (dates.every((date) => date > lastLedgerDate)) {
    await transact(scope, edit);
    return { appliesFrom: null };
  }
  if (!coverage.teamId) return changeOrganisationSchedules(scope, coverage, edit);
  return changeSchedules(scope, await findCoveredUserIds(scope.db, coverage), edit);
}

/** Runs a schedule edit that concerns only `dates`. `appliesFrom` is the first of them that it reaches. */
export async function changeCalendarDates(
  scope: Scope,
  coverage: Coverage,
  dates: CalendarDate[],
  edit: (scope: Scope) => Promise<unknown>,
): Promise<CalendarChange> {
  const { appliesFrom } = await runCalendarEdit(scope, coverage, dates, edit);
  const unrecordedDates = dates.filter((date) => appliesFrom === null || date >= appliesFrom);
  return { appliesFrom: unrecordedDates.sort()[0] ?? null };
}

function countAbsences(days: { status: DayStatus }[]): number {
  return days.filter(({ status }) => status === 'absent').length;
}

/** Turns the date's recorded absences and leave into holidays. Returns the number of absences. */
export async function excuseHolidayAbsences(
  outerScope: Scope,
  coverage: Coverage,
  { date, name }: { date: CalendarDate; name: string },
): Promise<number> {
  if (date > datesAround(outerScope.now).to) return 0;
  await recordSharedPlans(outerScope, coverage, date);
  const days = await findExcusableDays(outerScope.db, coverage, date);
  const userIds = days.map(({ userId }) => userId);

  return withPeopleLocked(outerScope, userIds, async (scope) => {
    const range = { from: date, to: date };
    await excuseAbsences(scope, userIds, range, { kind: 'holiday', holidayName: name });
    // A day that was corrected to absent keeps its correction.
    const remainingDays = await findExcusableDays(scope.db, coverage, date);
    return countAbsences(days) - countAbsences(remainingDays);
  });
}
