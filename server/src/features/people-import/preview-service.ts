import type { ImportInput, ImportPreview, ImportRow } from '@standup/contract/people-import';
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

/** Each team or location that is not in `existing` once, in the spelling of its first row. */
function listUnknownNames(
  rows: ImportRow[],
  field: 'team' | 'location',
  existing: { name: string }[],
): string[] {
  const knownKeys = new Set(existing.map(({ name }) => getNameKey(name)));
  const unknownNames = [];
  for (const row of rows) {
    const name = row[field];
    if (row.status === 'skipped' || name === null || knownKeys.has(getNameKey(name))) continue;
    knownKeys.add(getNameKey(name));
    unknownNames.push(name);
  }
  return unknownNames;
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
    newTeams: listUnknownNames(rows, 'team', teams),
    missingLocations: listUnknownNames(rows, 'location', locations),
    ignoredColumns: listIgnoredColumns(file, context.isRoleColumnIgnored),
    usesDateOrder: !inferredDateOrder && dates.some((date) => listPossibleDates(date).length > 1),
    usesPhoneCountry: !listFilledCells(file, 'phone').every(hasCallingCode),
  };
}
