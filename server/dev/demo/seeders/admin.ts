import type { Invitee } from '@standup/contract/people';
import { addDays } from '@standup/domain/calendar-date';
import { DAY, HOUR } from '@standup/domain/time';
import { updateOrganisation } from '../../../src/features/organisation/service.ts';
import { invitePerson, updatePerson } from '../../../src/features/people/admin-service.ts';
import { listPeople } from '../../../src/features/people/directory-service.ts';
import { deactivatePerson } from '../../../src/features/people/employment-service.ts';
import { createTeamAsAdmin } from '../../../src/features/teams/admin-service.ts';
import type { ActorScope } from '../../../src/http/context.ts';
import type { DemoContext, DemoEvent } from '../seeder.ts';

const CONTRACTOR = { name: 'Victor Almeida', email: 'victor@harbour.example' };
const NEW_STARTER = { name: 'Hana Kovač', email: 'hana@harbour.example' };

/** With no team and no shift, the person is flagged in Admin and changes no board or timesheet. */
function inviteUnassignedPerson(scope: ActorScope, fields: Omit<Invitee, 'role' | 'shifts'>) {
  // A sender without channels keeps the dev inbox empty.
  return invitePerson({ ...scope, codeSender: {} }, { ...fields, role: 'member', shifts: [] });
}

async function deactivateContractor(scope: ActorScope) {
  const { items } = await listPeople(scope, { search: CONTRACTOR.email, status: 'active' });
  for (const { id } of items) await deactivatePerson(scope, id);
}

export function listAdminEvents(context: DemoContext): DemoEvent[] {
  const { users, createdAt, firstStartAt, firstStartDate } = context;
  return [
    {
      key: 'admin/harbour-settings',
      actor: 'grace',
      at: createdAt + HOUR,
      run: (scope) => updateOrganisation(scope, {}),
    },
    {
      key: 'admin/fern-settings',
      actor: 'yusuf',
      at: createdAt + HOUR,
      run: (scope) => updateOrganisation(scope, { offlineAllowanceMinutes: 240 }),
    },
    {
      key: 'admin/invite-contractor',
      actor: 'grace',
      at: createdAt + 2 * HOUR,
      run: (scope) => inviteUnassignedPerson(scope, CONTRACTOR),
    },
    {
      key: 'admin/deactivate-contractor',
      actor: 'grace',
      at: firstStartAt - 14 * DAY + 7 * HOUR,
      run: deactivateContractor,
    },
    {
      key: 'admin/change-employee-id',
      actor: 'grace',
      at: firstStartAt - 7 * DAY + 3 * HOUR,
      run: (scope) => updatePerson(scope, users.oliver.id, { employeeId: 'E1114' }),
    },
    {
      key: 'admin/create-team',
      actor: 'grace',
      at: firstStartAt - 20 * HOUR,
      run: (scope) => createTeamAsAdmin(scope, { name: 'Support' }),
    },
    {
      key: 'admin/invite-new-starter',
      actor: 'grace',
      at: firstStartAt - 19 * HOUR,
      run: (scope) =>
        inviteUnassignedPerson(scope, { ...NEW_STARTER, startDate: addDays(firstStartDate, 14) }),
    },
  ];
}
