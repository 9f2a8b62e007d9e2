import type {
  NewSaturdays,
  SaturdayAudience,
  SaturdayChange,
  SaturdayPeriod,
  SaturdayPreviewInput,
  SaturdayPreviewItem,
} from '@standup/contract/saturdays';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { getPlanningRange } from '@standup/domain/calendar-year';
import { formatDateText } from '@standup/domain/date-text';
import { listPatternDates } from '@standup/domain/saturday-pattern';
import type { ActorScope } from '../../http/context.ts';
import { invalidField, reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { recordAuditEvents } from '../audit/service.ts';
import {
  changeCalendarDates,
  createCoverage,
  getCalendarSettings,
  listCoveredSites,
} from '../calendar/service.ts';
import { getHolidayNamesByDate } from '../holidays/service.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { getTeam } from '../teams/service.ts';
import {
  deleteSaturdays,
  findAudienceSaturdays,
  findSaturday,
  findSaturdayPage,
  upsertSaturdays,
} from './store.ts';

const PAGE_SIZE = 100;

/** Checks that the audience is in the actor's organisation. `today` is in the audience's zone. */
async function resolveAudience(scope: ActorScope, audience: SaturdayAudience) {
  const { locationId, teamId } = audience;
  if (locationId && teamId) throw invalidField('teamId', 'Choose a location or a team, not both');
  const { site, today } = await getCalendarSettings(scope, scope.actor.orgId, locationId);
  const team = teamId ? await getTeam(scope, teamId) : null;
  return {
    today,
    audienceName: team?.name ?? (locationId ? site.name : 'everyone'),
    coverage: createCoverage(scope.actor.orgId, audience),
  };
}

function assertPlannable(field: string, date: CalendarDate, today: CalendarDate): void {
  const lastDate = getPlanningRange(today).to;
  if (date < today) throw invalidField(field, `${formatDateText(date)} has already passed`);
  if (date > lastDate) throw invalidField(field, `Choose a date up to ${formatDateText(lastDate)}`);
}

function formatSaturdays(sortedDates: CalendarDate[]): string {
  const dateTexts = sortedDates.map(formatDateText);
  if (dateTexts.length === 1) return `the working Saturday on ${dateTexts[0]}`;
  return `${dateTexts.length} working Saturdays from ${dateTexts[0]} to ${dateTexts.at(-1)}`;
}

export async function listSaturdays(
  scope: ActorScope,
  input: { period: SaturdayPeriod; after?: string },
) {
  const { orgId } = scope.actor;
  const { today } = await getCalendarSettings(scope, orgId);
  const rows = await findSaturdayPage(scope.db, orgId, { ...input, today, limit: PAGE_SIZE + 1 });
  const items = rows
    .slice(0, PAGE_SIZE)
    .map(({ start, end, ...row }) => ({ ...row, shift: start && end ? { start, end } : null }));
  return { today, items, more: rows.length > PAGE_SIZE };
}

export async function previewSaturdays(
  scope: ActorScope,
  { pattern, from, to, ...audience }: SaturdayPreviewInput,
): Promise<SaturdayPreviewItem[]> {
  const { orgId } = scope.actor;
  const { today, coverage } = await resolveAudience(scope, audience);
  assertPlannable('from', from, today);
  assertPlannable('to', to, today);
  if (to < from) throw invalidField('to', 'Choose an end on or after the start');

  const sites = await listCoveredSites(scope, coverage);
  const holidayNames = await getHolidayNamesByDate(scope, orgId, sites, { from, to });
  const existing = await findAudienceSaturdays(scope.db, orgId, audience, from);
  return listPatternDates(pattern, { from, to }).map((date) => ({
    date,
    holidayName: holidayNames.get(date) ?? null,
    isAlreadyAdded: existing.some((saturday) => saturday.date === date),
  }));
}

function saveSaturdays(scope: Scope, orgId: string, saturdays: NewSaturdays) {
  return changeCalendarDates(scope, createCoverage(orgId, saturdays), saturdays.dates, ({ db }) =>
    upsertSaturdays(db, orgId, saturdays),
  );
}

/** For setting up an organisation: it needs no actor, accepts any date and is not audited. */
export function addWorkingSaturday(scope: Scope, orgId: string, date: CalendarDate) {
  return saveSaturdays(scope, orgId, {
    dates: [date],
    locationId: null,
    teamId: null,
    shift: null,
  });
}

export function scheduleSaturdays(
  outerScope: ActorScope,
  input: NewSaturdays,
): Promise<SaturdayChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const { today, audienceName } = await resolveAudience(scope, input);
    const dates = [...new Set(input.dates)].sort();
    for (const date of dates) assertPlannable('dates', date, today);

    const change = await saveSaturdays(scope, scope.actor.orgId, { ...input, dates });
    const hours = input.shift ? `${input.shift.start}–${input.shift.end}` : 'usual hours';
    await recordAuditEvents(scope, {
      action: 'saturday.added',
      summary: `Set ${formatSaturdays(dates)} for ${audienceName}, ${hours}`,
    });
    return { ...change, count: dates.length };
  });
}

/** `includeLater` also removes the later records of the same audience. */
export function removeSaturdays(
  outerScope: ActorScope,
  { id, includeLater }: { id: string; includeLater: boolean },
): Promise<SaturdayChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const { orgId } = scope.actor;
    const saturday = reachable(await findSaturday(scope.db, orgId, id));
    const { today, audienceName, coverage } = await resolveAudience(scope, saturday);
    assertPlannable('id', saturday.date, today);

    const records = includeLater
      ? await findAudienceSaturdays(scope.db, orgId, saturday, saturday.date)
      : [{ id, date: saturday.date }];
    const ids = records.map((record) => record.id);
    const dates = records.map((record) => record.date);
    const change = await changeCalendarDates(scope, coverage, dates, ({ db }) =>
      deleteSaturdays(db, ids),
    );
    await recordAuditEvents(scope, {
      action: 'saturday.removed',
      summary: `Removed ${formatSaturdays(dates)} for ${audienceName}`,
    });
    return { ...change, count: dates.length };
  });
}
