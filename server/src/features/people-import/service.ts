import {
  type ImportInput,
  type ImportResult,
  type ImportRow,
  TEMPLATE_FILE_NAME,
} from '@standup/contract/people-import';
import { Download } from '@standup/contract/replies';
import type { WeeklyShift } from '@standup/domain/shift';
import { stringify } from 'csv-stringify/sync';
import type { ActorScope } from '../../http/context.ts';
import { Refusal } from '../../refusal.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { getCalendarSettings } from '../calendar/service.ts';
import { sendInvitations } from '../invitations/service.ts';
import { rethrowDuplicateError } from '../organisation/constraint-errors.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { addPeople } from '../people/service.ts';
import { listRecipientChannels } from '../sign-in/channels.ts';
import { appointLeads, createTeams, listTeams } from '../teams/service.ts';
import { getNameKey } from './parse-row.ts';
import { previewImport } from './preview-service.ts';

const TEMPLATE_ROWS = [
  ['Name', 'Email', 'Phone', 'Role', 'Team', 'Location', 'Employee ID', 'Start date'],
  ['Ada Example', 'ada@example.com', '', 'lead', 'Design', '', 'E1001', '2027-01-04'],
  ['Sam Example', 'sam@example.com', '', 'member', 'Design', '', 'E1002', ''],
];

export function createTemplate(): Download {
  const csv = stringify(TEMPLATE_ROWS, { bom: true, record_delimiter: 'windows' });
  return new Download(TEMPLATE_FILE_NAME, 'text/csv; charset=utf-8', [csv]);
}

function assertNoProblems(rows: ImportRow[]): void {
  const problemRows = rows.filter(({ status }) => status === 'problem');
  const [firstRow] = problemRows;
  if (!firstRow) return;
  const message = `Nobody was imported. Row ${firstRow.rowNumber}: ${firstRow.messages.join(' ')}`;
  throw new Refusal(400, 'IMPORT_HAS_PROBLEMS', message, { problemCount: problemRows.length });
}

function createIdLookup(records: { id: string; name: string }[]) {
  const idsByKey = new Map(records.map(({ id, name }) => [getNameKey(name), id]));
  return (name: string | null) => (name === null ? undefined : idsByKey.get(getNameKey(name)));
}

/** Returns the new user ids. Every team and location that `rows` names must exist. */
async function createAccounts(scope: ActorScope, rows: ImportRow[], shifts: WeeklyShift[]) {
  const { orgId } = scope.actor;
  const findTeamId = createIdLookup(await listTeams(scope));
  const findLocationId = createIdLookup((await getCalendarSettings(scope, orgId)).locations);
  const newPeople = rows.map((row) => ({
    ...row,
    teamId: findTeamId(row.team),
    locationId: findLocationId(row.location),
    startDate: row.startDate ?? undefined,
    shifts,
  }));

  // Another organisation can take an address between the check and the insert.
  const people = await addPeople(scope, orgId, newPeople).catch(rethrowDuplicateError);
  const leads = people.flatMap(({ id, role, teamId }) =>
    role === 'lead' && teamId ? [{ teamId, leadId: id }] : [],
  );
  await appointLeads(scope, leads);
  return people.map(({ id }) => id);
}

async function auditImport(
  scope: ActorScope,
  people: ImportRow[],
  newTeamCount: number,
): Promise<void> {
  const peopleText = people.length === 1 ? '1 person' : `${people.length} people`;
  const teamsText = newTeamCount === 1 ? '1 team' : `${newTeamCount} teams`;
  const adminNames = people.filter(({ role }) => role === 'admin').map(({ name }) => name);
  const summary = [
    `Imported ${peopleText}`,
    newTeamCount > 0 ? ` and created ${teamsText}` : '',
    adminNames.length > 0 ? `. New admins: ${adminNames.join(', ')}` : '',
  ].join('');
  await recordAuditEvents(scope, { action: 'people.imported', summary });
}

/** Validates the file again and adds its new people in one transaction. */
export function importPeople(
  outerScope: ActorScope,
  { shifts, ...input }: ImportInput & { shifts: WeeklyShift[] },
): Promise<ImportResult> {
  return withOrganisationLock(outerScope, async (scope) => {
    const { rows, newTeams } = await previewImport(scope, input);
    assertNoProblems(rows);

    const newRows = rows.filter(({ status }) => status === 'new');
    if (newRows.length > 0) {
      await createTeams(scope, scope.actor.orgId, newTeams);
      const userIds = await createAccounts(scope, newRows, shifts);
      await sendInvitations(scope, userIds);
      await auditImport(scope, newRows, newTeams.length);
    }

    const uninvitedRows = newRows.filter(
      (row) => listRecipientChannels(scope.codeSender, row).length === 0,
    );
    return {
      addedCount: newRows.length,
      skippedCount: rows.length - newRows.length,
      newTeamCount: newTeams.length,
      uninvitedCount: uninvitedRows.length,
    };
  });
}
