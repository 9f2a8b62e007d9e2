import type { ScheduleChange } from '@standup/contract/organisation';
import {
  getPersonFields,
  type Invitee,
  type PeopleMove,
  type PersonFields,
} from '@standup/contract/people';
import { getChangedFields, hasAnyField } from '@standup/domain/changed-fields';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import { changeSchedules } from '../attendance/schedule-edit-service.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { sendInvitations } from '../invitations/service.ts';
import { rethrowDuplicateError } from '../organisation/constraint-errors.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { listRecipientChannels } from '../sign-in/channels.ts';
import { handleAddressChange } from './address-change.ts';
import { listEditEvents, listMoveEvents } from './audit-events.ts';
import { getPerson, listActivePeople } from './directory-service.ts';
import { excuseAbsencesOutsideEmployment } from './employment-service.ts';
import { syncLeadership } from './leadership.ts';
import { addPeople } from './service.ts';
import { updatePeople } from './store.ts';
import {
  assertDateOrder,
  assertEmploymentEnded,
  assertNotLastAdmin,
  validatePerson,
} from './validation.ts';

export function invitePerson(outerScope: ActorScope, input: Invitee) {
  return withOrganisationLock(outerScope, async (scope) => {
    const invitee = await validatePerson(scope, input);
    const [added] = await addPeople(scope, scope.actor.orgId, [invitee]).catch(
      rethrowDuplicateError,
    );
    const { id, name, email, phone, role } = reachable(added);

    const summary = `Invited ${name} (${email ?? phone}) as ${role}`;
    await recordAuditEvents(scope, { action: 'person.invited', summary, subjectId: id });
    await syncLeadership(scope, { id, ledTeams: [] }, invitee);
    await sendInvitations(scope, [id]);
    const person = await getPerson(scope, id);
    const isInvitationQueued = listRecipientChannels(scope.codeSender, person).length > 0;
    return { ...person, isInvitationQueued };
  });
}

export function updatePerson(
  outerScope: ActorScope,
  userId: string,
  input: Partial<PersonFields>,
): Promise<ScheduleChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const person = await getPerson(scope, userId);
    const previousFields = getPersonFields(person);
    const fields = await validatePerson(scope, { ...previousFields, ...input });
    const changes = getChangedFields(previousFields, fields);
    const hasDateChange = hasAnyField(changes, ['startDate', 'lastDay']);
    if (hasDateChange) assertDateOrder(fields.startDate, fields.lastDay);
    if (hasDateChange && !person.active) assertEmploymentEnded(fields.lastDay, person.today);
    if (changes.role) await assertNotLastAdmin(scope, person);

    const { appliesFrom } = await changeSchedules(scope, [userId], () =>
      updatePeople(scope.db, [userId], fields).catch(rethrowDuplicateError),
    );
    const moveEvents = await listMoveEvents(scope, [{ id: userId, ...previousFields }], changes);
    await recordAuditEvents(scope, ...listEditEvents(person, changes), ...moveEvents);
    if (changes.role) await syncLeadership(scope, person, fields);
    if (hasDateChange) await excuseAbsencesOutsideEmployment(scope, { ...person, ...fields });
    if (hasAnyField(changes, ['email', 'phone'])) await handleAddressChange(scope, person, fields);

    const affectsSchedule = hasDateChange || hasAnyField(changes, ['teamId', 'locationId']);
    return { appliesFrom: affectsSchedule ? appliesFrom : null };
  });
}

export function movePeople(
  outerScope: ActorScope,
  { userIds, ...destination }: PeopleMove,
): Promise<ScheduleChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const people = await listActivePeople(scope, { userIds });
    await recordAuditEvents(scope, ...(await listMoveEvents(scope, people, destination)));
    return changeSchedules(scope, userIds, () => updatePeople(scope.db, userIds, destination));
  });
}
