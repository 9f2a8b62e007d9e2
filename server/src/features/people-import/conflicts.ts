import type { ImportRow } from '@standup/contract/people-import';
import type { Team } from '@standup/contract/teams';
import { getNameKey } from './parse-row.ts';
import type { ExistingUser } from './store.ts';

const IDENTIFIER_LABELS = {
  email: 'email address',
  phone: 'phone number',
  employeeId: 'employee ID',
};
type IdentifierField = keyof typeof IDENTIFIER_LABELS;
const IDENTIFIER_FIELDS = Object.keys(IDENTIFIER_LABELS) as IdentifierField[];

/** The values that must be unique, each with a `key` that also tells the fields apart. */
function listIdentifiers(person: Record<IdentifierField, string | null>) {
  return IDENTIFIER_FIELDS.filter((field) => person[field] !== null).map((field) => ({
    key: `${field}:${person[field]}`,
    label: IDENTIFIER_LABELS[field],
  }));
}

function addProblems(row: ImportRow, problems: string[]): ImportRow {
  if (problems.length === 0) return row;
  return { ...row, status: 'problem', messages: [...row.messages, ...problems] };
}

/** A shared phone number identifies a user unless the two e-mail addresses differ. */
function isSamePerson(row: ImportRow, user: ExistingUser): boolean {
  if (row.email !== null && user.email !== null) return row.email === user.email;
  return row.phone !== null && row.phone === user.phone;
}

/** Skips the rows that have an account in `orgId`, and rejects identifiers that others hold. */
export function checkAccounts(rows: ImportRow[], users: ExistingUser[], orgId: string) {
  const usersByKey = new Map<string, ExistingUser>();
  for (const user of users) {
    // Addresses are unique per server, and employee ids per organisation.
    const employeeId = user.orgId === orgId ? user.employeeId : null;
    for (const { key } of listIdentifiers({ ...user, employeeId })) usersByKey.set(key, user);
  }

  return rows.map((row): ImportRow => {
    if (row.status === 'skipped') return row;
    const problems = [];
    for (const { key, label } of listIdentifiers(row)) {
      const user = usersByKey.get(key);
      if (!user) continue;
      const isColleague = user.orgId === orgId;
      if (isColleague && isSamePerson(row, user)) {
        const message = user.active
          ? `${user.name} already has this ${label}. Their account stays as it is.`
          : `${user.name} has this ${label} and is deactivated. Reactivate them under People.`;
        return { ...row, status: 'skipped', messages: [message] };
      }
      const holder = isColleague ? user.name : 'another account on this server';
      problems.push(`This ${label} belongs to ${holder}. Use a different one.`);
    }
    return addProblems(row, problems);
  });
}

export function checkDuplicates(rows: ImportRow[]): ImportRow[] {
  const firstRowNumbers = new Map<string, number>();
  return rows.map((row) => {
    if (row.status === 'skipped') return row;
    const problems = [];
    for (const { key, label } of listIdentifiers(row)) {
      const firstRowNumber = firstRowNumbers.get(key);
      if (firstRowNumber === undefined) firstRowNumbers.set(key, row.rowNumber);
      else problems.push(`Row ${firstRowNumber} has the same ${label}. Change or remove one.`);
    }
    return addProblems(row, problems);
  });
}

/** A team has one lead, and an import never replaces an existing one. */
export function checkLeads(rows: ImportRow[], teams: Team[]): ImportRow[] {
  const leadsByTeamKey = new Map(teams.map(({ name, lead }) => [getNameKey(name), lead?.name]));
  return rows.map((row) => {
    if (row.status === 'skipped' || row.role !== 'lead' || row.team === null) return row;
    const lead = leadsByTeamKey.get(getNameKey(row.team));
    if (lead !== undefined) {
      return addProblems(row, [`${row.team} is led by ${lead}. Make this person a member.`]);
    }
    leadsByTeamKey.set(getNameKey(row.team), `${row.name} in row ${row.rowNumber}`);
    return row;
  });
}
