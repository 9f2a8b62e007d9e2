import type { ScheduleChange } from '@standup/contract/organisation';
import type { Person } from '@standup/contract/people';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { formatDateText } from '@standup/domain/date-text';
import { getDefaultLastDay, listRangesOutsideEmployment } from '@standup/domain/employment';
import type { ActorScope } from '../../http/context.ts';
import { changeSchedules } from '../attendance/schedule-edit-service.ts';
import { excuseAbsences } from '../attendance/service.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { revokeSignInSecrets } from '../invitations/service.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { endSessionsOnDeactivation } from '../sessions/service.ts';
import { getPerson } from './directory-service.ts';
import { removeLeadership } from './leadership.ts';
import { updatePeople } from './store.ts';
import { assertDateOrder, assertEmploymentEnded, assertNotLastAdmin } from './validation.ts';

/** Clears the recorded absences before `startDate` and after `lastDay`. `person` must be locked. */
export async function excuseAbsencesOutsideEmployment(
  scope: ActorScope,
  person: Person,
): Promise<void> {
  const recordedRange = { from: person.createdOn, to: person.today };
  for (const range of listRangesOutsideEmployment(person, recordedRange)) {
    await excuseAbsences(scope, [person.id], range, { kind: 'outside_employment' });
  }
}

/** `requestedLastDay` defaults to the current work date, or to the stored last day if earlier. */
export function deactivatePerson(
  outerScope: ActorScope,
  userId: string,
  requestedLastDay?: CalendarDate,
): Promise<ScheduleChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const person = await getPerson(scope, userId);
    if (!person.active) return { appliesFrom: null };
    await assertNotLastAdmin(scope, person);
    if (requestedLastDay) assertDateOrder(person.startDate, requestedLastDay);
    const lastDay = requestedLastDay ?? getDefaultLastDay(person.lastDay, person.today);
    assertEmploymentEnded(lastDay, person.today);

    const change = await changeSchedules(scope, [userId], () =>
      updatePeople(scope.db, [userId], { active: false, lastDay }),
    );
    await excuseAbsencesOutsideEmployment(scope, { ...person, lastDay });
    await removeLeadership(scope, person);
    await revokeSignInSecrets(scope, userId);
    await endSessionsOnDeactivation(scope, userId);
    const summary = `Deactivated ${person.name}, with ${formatDateText(lastDay)} as the last day`;
    await recordAuditEvents(scope, { action: 'person.deactivated', summary, subjectId: userId });
    return change;
  });
}

export function reactivatePerson(outerScope: ActorScope, userId: string): Promise<ScheduleChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const person = await getPerson(scope, userId);
    if (person.active) return { appliesFrom: null };
    const summary = `Reactivated ${person.name}`;
    await recordAuditEvents(scope, { action: 'person.reactivated', summary, subjectId: userId });
    // `changeSchedules` first closes the dates since `lastDay` as outside employment.
    return changeSchedules(scope, [userId], () =>
      updatePeople(scope.db, [userId], { active: true, lastDay: null }),
    );
  });
}
