import type { ImportInput, ImportPreview, ImportRow } from '@standup/contract/people-import';
import type { Team } from '@standup/contract/teams';
import type { ActorScope } from '../../http/context.ts';
import { getCalendarSettings } from '../calendar/service.ts';
import { listTeams } from '../teams/service.ts';
import { hasCallingCode, isEmptyCell, parseRole } from './cells.ts';
import type { Field } from './columns.ts';
import { checkAccounts, checkDuplicates, checkLeads } from './conflicts.ts';
import { type CsvFile, readCsvFile } from './csv-file.ts';
import { inferDateOrder, listPossibleDates, parseDateReadings } from './dates.ts';
import { getNameKey, parseRow, type RowContext } from './parse-row.ts';
import { findExistingUsers } from './store.ts';

function listFilledCells({ rows }: CsvFile, field: Field): string[] {
  return rows.map(({ cells }) => cells[field]).filter((cell) => !isEmptyCell(cell));
}

/** HR systems often use "Role" for the job title, in which case no cell is one of our roles. */
function hasJobTitlesAsRoles(file: CsvFile): boolean {
  const cells = listFilledCells(file, 'role');
  return cells.length > 0 && cells.every((cell) => 'problem' in parseRole(cell));
}

function listIgnoredColumns({ headers, indexes }: CsvFile, isRoleColumnIgnored: boolean) {
  const usedIndexes = Object.values(
    isRoleColumnIgnored ? { ...indexes, role: undefined } : indexes,
  );
  return headers.filter((header, index) => header !== '' && !usedIndexes.includes(index));
}

/** Each missing team once, in the spelling of its first row. */
function listNewTeams(rows: ImportRow[], teams: Team[]): string[] {
  const knownKeys = new Set(teams.map(({ name }) => getNameKey(name)));
  const newTeams = [];
  for (const { status, team } of rows) {
    if (status === 'skipped' || team === null || knownKeys.has(getNameKey(team))) continue;
    knownKeys.add(getNameKey(team));
    newTeams.push(team);
  }
  return newTeams;
}

export async function previewImport(
  scope: ActorScope,
  { bytes, dateOrder, phoneCountry }: ImportInput,
): Promise<ImportPreview> {
  const { orgId } = scope.actor;
  const file = readCsvFile(bytes);
  const { site, locations } = await getCalendarSettings(scope, orgId);
  const teams = await listTeams(scope);

  const dates = listFilledCells(file, 'startDate').map(parseDateReadings);
  const inferredDateOrder = inferDateOrder(dates);
  const context: RowContext = {
    dateOrder: inferredDateOrder ?? dateOrder,
    phoneCountry,
    defaultCountry: site.country,
    locationsByKey: new Map(locations.map((location) => [getNameKey(location.name), location])),
    isRoleColumnIgnored: hasJobTitlesAsRoles(file),
  };

  const parsedRows = file.rows.map((row) => parseRow(row, context));
  const existingUsers = await findExistingUsers(scope.db, orgId, parsedRows);
  const rows = checkLeads(checkDuplicates(checkAccounts(parsedRows, existingUsers, orgId)), teams);
  return {
    rows,
    newTeams: listNewTeams(rows, teams),
    ignoredColumns: listIgnoredColumns(file, context.isRoleColumnIgnored),
    usesDateOrder: !inferredDateOrder && dates.some((date) => listPossibleDates(date).length > 1),
    usesPhoneCountry: !listFilledCells(file, 'phone').every(hasCallingCode),
  };
}
