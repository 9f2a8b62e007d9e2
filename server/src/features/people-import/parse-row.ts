import type { ImportOptions, ImportRow } from '@standup/contract/people-import';
import type { Site } from '../calendar/service.ts';
import {
  type CellResult,
  isEmptyCell,
  isFormerEmployee,
  parseEmail,
  parseEmployeeId,
  parsePhone,
  parseRole,
  parseStartDate,
  parseText,
} from './cells.ts';
import type { CsvRow } from './csv-file.ts';
import { quoteCell } from './errors.ts';

export interface RowContext extends ImportOptions {
  /** The organisation's holiday country. */
  defaultCountry: string | null;
  locationsByKey: Map<string, Site>;
  isRoleColumnIgnored: boolean;
}

const FOOTER_START =
  /^(#|(grand |sub)?totals?\b|count\b|generated\b|exported\b|source\b|notes?\b)/i;

/** The key under which team and location names are compared. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

/** A Name column beside a Surname column holds either the whole name or the other part of it. */
function joinName({ firstName, name, lastName }: CsvRow['cells']): string {
  if (name && firstName && lastName) return name;
  const prefix = name.startsWith(`${firstName} `) ? '' : firstName;
  const suffix = name.endsWith(` ${lastName}`) ? '' : lastName;
  return [prefix, name, suffix].filter(Boolean).join(' ');
}

function parseLocation(cell: string, { locationsByKey }: RowContext): CellResult<Site> {
  const value = locationsByKey.get(getNameKey(cell));
  if (value) return { value };
  return {
    problem: `There is no location named ${quoteCell(cell)}. Add it, or leave the cell empty.`,
  };
}

function findSkipReason({ cells }: CsvRow, hasAddress: boolean): string | undefined {
  if (isFormerEmployee(cells.status)) return `Their status is ${quoteCell(cells.status)}.`;
  const isFooter = !hasAddress && Object.values(cells).some((cell) => FOOTER_START.test(cell));
  return isFooter ? 'This is a total or a note, not a person.' : undefined;
}

/** Parses one row by itself. Conflicts with other rows and with accounts are checked afterwards. */
export function parseRow(csvRow: CsvRow, context: RowContext): ImportRow {
  const { rowNumber, cells, hasExtraCells } = csvRow;
  const problems: string[] = [];

  function readCell<Value>(cell: string, parse: (cell: string) => CellResult<Value>): Value | null {
    if (isEmptyCell(cell)) return null;
    const result = parse(cell);
    if ('value' in result) return result.value;
    problems.push(result.problem);
    return null;
  }

  const fullName = joinName(cells);
  const location = readCell(cells.location, (cell) => parseLocation(cell, context));
  const country = context.phoneCountry ?? (location ? location.country : context.defaultCountry);
  const person = {
    rowNumber,
    name: readCell(fullName, (cell) => parseText(cell, 'Name')) ?? '',
    email: readCell(cells.email, parseEmail),
    phone: readCell(cells.phone, (cell) => parsePhone(cell, country)),
    role: readCell(context.isRoleColumnIgnored ? '' : cells.role, parseRole) ?? 'member',
    team: readCell(cells.team, (cell) => parseText(cell, 'Team')),
    location: isEmptyCell(cells.location) ? null : (location?.name ?? cells.location),
    employeeId: readCell(cells.employeeId, parseEmployeeId),
    startDate: readCell(cells.startDate, (cell) => parseStartDate(cell, context.dateOrder)),
  };

  const skipReason = findSkipReason(csvRow, person.email !== null || person.phone !== null);
  if (skipReason) return { ...person, status: 'skipped', messages: [skipReason] };

  if (hasExtraCells) {
    problems.unshift(
      'This row has more cells than the header. Put quotation marks around a value that contains the separator.',
    );
  }
  if (isEmptyCell(fullName)) problems.push('The name is missing.');
  if (isEmptyCell(cells.email) && isEmptyCell(cells.phone)) {
    problems.push('Add an email address or a phone number, so that they can sign in.');
  }
  if (person.role === 'lead' && isEmptyCell(cells.team)) {
    problems.push('A lead needs a team. Name the team, or make them a member.');
  }
  return { ...person, status: problems.length > 0 ? 'problem' : 'new', messages: problems };
}
