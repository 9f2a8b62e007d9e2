import { randomUUID } from 'node:crypto';
import type { HolidayYear } from '@standup/contract/holidays';
import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { getPlanningRange, getYear, getYearRange } from '@standup/domain/calendar-year';
import { localDateAt } from '@standup/domain/zone';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';
import { invalidField } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import {
  changeCalendarDates,
  type Coverage,
  createCoverage,
  excuseHolidayAbsences,
  getCalendarSettings,
  type Site,
} from '../calendar/service.ts';
import { datesAround } from '../schedules/service.ts';
import { findCountry, listBundledHolidays } from './provider.ts';
import {
  findHolidays,
  findSelectedCalendars,
  type HolidayRow,
  insertManualHoliday,
  insertProviderHolidays,
} from './store.ts';

type HolidayTarget = Pick<HolidayRow, 'country' | 'region' | 'locationId'>;

function isHolidayAtSite({ country, region, locationId }: HolidayTarget, site: Site): boolean {
  if (country !== null) return country === site.country && region === site.region;
  return locationId === null || locationId === site.id;
}

export async function getHolidayCoverage(
  scope: Scope,
  orgId: string,
  holiday: HolidayTarget,
): Promise<Coverage> {
  const { sites } = await getCalendarSettings(scope, orgId);
  const coveredSites = sites.filter((site) => isHolidayAtSite(holiday, site));
  if (coveredSites.length === sites.length) return { orgId };
  return { orgId, locationIds: coveredSites.map(({ id }) => id) };
}

/** Rejects with a field error unless `countryCode` and `regionCode` are bundled or absent. */
export async function assertHolidayCalendar(
  countryCode: string | null = null,
  regionCode: string | null = null,
): Promise<void> {
  const country = await findCountry(countryCode);
  if (countryCode !== null && !country) {
    throw invalidField('holidayCountry', 'Choose a country from the list, such as GB');
  }
  if (regionCode !== null && !country?.regions.some(({ code }) => code === regionCode)) {
    const message = country ? `Choose a region of ${country.name}` : 'Choose a country first';
    throw invalidField('holidayRegion', message);
  }
}

/** The selected calendars that lack a bundled holiday of this year or the next. One statement. */
export async function listIncompleteCalendars({ db, now }: Scope, onlyOrgId?: string) {
  const storedFrom = getPlanningRange(datesAround(now).from).from;
  const selections = await findSelectedCalendars(db, storedFrom, onlyOrgId);

  const incompleteCalendars = [];
  for (const { timezone, storedHolidays, ...calendar } of selections) {
    const storedDates = new Set(storedHolidays.map(({ date }) => date));
    const range = getPlanningRange(localDateAt(timezone, now));
    const missingHolidays = (await listBundledHolidays(calendar, range))
      .filter(({ date }) => !storedDates.has(date))
      .map((holiday) => ({ ...calendar, ...holiday }));
    if (missingHolidays.length > 0) incompleteCalendars.push({ ...calendar, missingHolidays });
  }
  return incompleteCalendars;
}

/** Loads every calendar that `orgId` and its locations use. Call it inside a schedule edit. */
export async function loadProviderHolidays(scope: Scope, orgId: string): Promise<void> {
  const calendars = await listIncompleteCalendars(scope, orgId);
  const holidays = calendars.flatMap(({ missingHolidays }) => missingHolidays);
  if (holidays.length > 0) await insertProviderHolidays(scope.db, holidays);
}

/** Adds a manual holiday. On a past date, it turns the recorded absences into holidays. */
export function addHoliday(
  outerScope: Scope,
  orgId: string,
  {
    date,
    name,
    locationId = null,
  }: { date: CalendarDate; name: string; locationId?: string | null },
) {
  const holiday = { id: randomUUID(), date, name, locationId };
  const coverage = createCoverage(orgId, holiday);

  return transact(outerScope, async (scope) => {
    const change = await changeCalendarDates(scope, coverage, [date], async ({ db }) => {
      const isInserted = await insertManualHoliday(db, orgId, holiday);
      if (!isInserted) throw invalidField('date', 'A holiday has already been added on this date');
    });
    const excusedCount = await excuseHolidayAbsences(scope, coverage, holiday);
    return { id: holiday.id, ...change, excusedCount };
  });
}

/** The holidays that any of `sites` observes. A name lists its sites unless it covers them all. */
export async function getHolidayNamesByDate(
  { db }: Scope,
  orgId: string,
  sites: Site[],
  range: DateRange,
): Promise<Map<CalendarDate, string>> {
  const namesByDate = new Map<CalendarDate, string>();
  for (const holiday of await findHolidays(db, orgId, range)) {
    const coveredSites = sites.filter((site) => holiday.observed && isHolidayAtSite(holiday, site));
    if (coveredSites.length === 0) continue;
    const siteNames = coveredSites.map((site) => site.name).join(', ');
    const name =
      coveredSites.length < sites.length ? `${holiday.name} in ${siteNames}` : holiday.name;
    const earlierNames = namesByDate.get(holiday.date);
    namesByDate.set(holiday.date, earlierNames ? `${earlierNames}; ${name}` : name);
  }
  return namesByDate;
}

async function listYearsWithoutData({ country, region }: Site, years: number[]) {
  if (country === null) return [];
  const emptyYears = [];
  for (const year of new Set(years)) {
    const holidays = await listBundledHolidays({ country, region }, getYearRange(year));
    if (holidays.length === 0) emptyYears.push(year);
  }
  return emptyYears.sort();
}

export async function getHolidayYear(
  scope: ActorScope,
  input: { year?: string; locationId?: string },
): Promise<HolidayYear> {
  const { orgId } = scope.actor;
  const settings = await getCalendarSettings(scope, orgId, input.locationId);
  const { site, locations, today, lockedThrough } = settings;
  const currentYear = getYear(today);
  const year = Number(input.year ?? currentYear);
  const country = await findCountry(site.country);
  const region = country?.regions.find(({ code }) => code === site.region);
  const holidays = await findHolidays(scope.db, orgId, getYearRange(year));

  return {
    year,
    today,
    lockedThrough,
    location: locations.find(({ id }) => id === site.id) ?? null,
    locations,
    holidayCountry: site.country,
    holidayRegion: site.region,
    calendarName: country ? [region?.name, country.name].filter(Boolean).join(', ') : null,
    isRegionMissing: !!country?.needsRegion && !region,
    yearsWithoutData: await listYearsWithoutData(site, [year, currentYear, currentYear + 1]),
    items: holidays.filter((holiday) => isHolidayAtSite(holiday, site)),
  };
}
