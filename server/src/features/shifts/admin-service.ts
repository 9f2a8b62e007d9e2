import type { ShiftTarget } from '@standup/contract/shifts';
import type { WeeklyShift } from '@standup/domain/shift';
import { groupShifts } from '@standup/domain/weekly-shifts';
import type { ActorScope } from '../../http/context.ts';
import { recordAuditEvents, type AuditEvent } from '../audit/service.ts';
import { getLocation } from '../locations/service.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { countActivePeople, listActivePeople } from '../people/directory-service.ts';
import { getTeam } from '../teams/service.ts';
import { setOrganisationShifts, setUserShifts } from './service.ts';

type PartialTarget = Exclude<ShiftTarget, { kind: 'organisation' }>;

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function formatShifts(shifts: WeeklyShift[]): string {
  const ranges = groupShifts(shifts).map(({ firstWeekday, lastWeekday, start, end }) => {
    const weekdays = [...new Set([firstWeekday, lastWeekday])];
    return `${weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]).join('–')} ${start}–${end}`;
  });
  return ranges.join(', ') || 'none';
}

function createShiftEvent(name: string, shifts: WeeklyShift[], subjectId?: string): AuditEvent {
  const summary = `Set the shift of ${name} to ${formatShifts(shifts)}`;
  return { action: 'shift.set', summary, subjectId };
}

async function setEveryonesShifts(scope: ActorScope, shifts: WeeklyShift[]) {
  await recordAuditEvents(scope, createShiftEvent('everyone in the organisation', shifts));
  const peopleCount = await countActivePeople(scope);
  return { ...(await setOrganisationShifts(scope, scope.actor.orgId, shifts)), peopleCount };
}

async function listShiftEvents(
  scope: ActorScope,
  target: PartialTarget,
  people: { id: string; name: string }[],
  shifts: WeeklyShift[],
): Promise<AuditEvent[]> {
  if (target.kind === 'people')
    return people.map(({ id, name }) => createShiftEvent(name, shifts, id));
  const group =
    target.kind === 'team'
      ? await getTeam(scope, target.teamId)
      : await getLocation(scope, target.locationId);
  return [createShiftEvent(`everyone in ${group.name}`, shifts)];
}

async function setSelectedShifts(scope: ActorScope, target: PartialTarget, shifts: WeeklyShift[]) {
  const people = await listActivePeople(scope, target);
  await recordAuditEvents(scope, ...(await listShiftEvents(scope, target, people, shifts)));
  const userIds = people.map(({ id }) => id);
  const change = await setUserShifts(scope, scope.actor.orgId, userIds, shifts);
  return { ...change, peopleCount: people.length };
}

export function setShiftsAsAdmin(
  outerScope: ActorScope,
  target: ShiftTarget,
  shifts: WeeklyShift[],
) {
  return withOrganisationLock(outerScope, (scope) =>
    target.kind === 'organisation'
      ? setEveryonesShifts(scope, shifts)
      : setSelectedShifts(scope, target, shifts),
  );
}
