import type { ShiftTarget } from '@standup/contract/shifts';
import type { WeeklyShift } from '@standup/domain/shift';
import { groupShifts } from '@standup/domain/weekly-shifts';
import type { ActorScope } from '../../http/context.ts';
import { recordAuditEvents, type AuditEvent } from '../audit/service.ts';
import { getLocation } from '../locations/service.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { listActivePeople } from '../people/directory-service.ts';
import { getTeam } from '../teams/service.ts';
import { setShifts } from './service.ts';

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

async function getGroupName(scope: ActorScope, target: ShiftTarget): Promise<string> {
  if (target.kind === 'team') return (await getTeam(scope, target.teamId)).name;
  if (target.kind === 'location') return (await getLocation(scope, target.locationId)).name;
  return 'the organisation';
}

export function setShiftsAsAdmin(
  outerScope: ActorScope,
  target: ShiftTarget,
  shifts: WeeklyShift[],
) {
  return withOrganisationLock(outerScope, async (scope) => {
    const { kind, ...selector } = target;
    const people = await listActivePeople(scope, selector);
    const events =
      kind === 'people'
        ? people.map(({ id, name }) => createShiftEvent(name, shifts, id))
        : [createShiftEvent(`everyone in ${await getGroupName(scope, target)}`, shifts)];
    await recordAuditEvents(scope, ...events);

    const assignments = people.map(({ id }) => ({ id, shifts }));
    return { ...(await setShifts(scope, assignments)), peopleCount: people.length };
  });
}
