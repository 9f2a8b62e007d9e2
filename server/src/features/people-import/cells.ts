import { text } from '@standup/contract/fields';
import type { DateOrder } from '@standup/contract/people-import';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { formatDateText } from '@standup/domain/date-text';
import { LIMITS } from '@standup/domain/limits';
import { type Role, ROLES } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { normaliseEmail, normalisePhone } from '../people/addresses.ts';
import { normaliseLabel } from './columns.ts';
import { listPossibleDates, parseDateReadings } from './dates.ts';
import { quoteCell } from './errors.ts';

/** The value of a non-empty cell, or a message that names the cause and the cure. */
export type CellResult<Value> = { value: Value } | { problem: string };

const shortText = v.pipe(
  text(LIMITS.name),
  v.check((value) => !/\p{Cc}/u.test(value), 'Remove the characters that are not text'),
);

const ROLE_LABELS: Record<Role, string[]> = {
  member: ['member', 'teammember', 'employee', 'staff', 'user'],
  lead: ['lead', 'teamlead', 'leader', 'teamleader'],
  admin: ['admin', 'administrator', 'organisationadmin', 'organizationadmin'],
};

const FORMER_EMPLOYEE_LABELS =
  /^(inactive|terminated|left|leaver|former|resigned|retired|deactivated|suspended|false|no|n|0)$/;

export function isFormerEmployee(statusCell: string): boolean {
  return FORMER_EMPLOYEE_LABELS.test(normaliseLabel(statusCell));
}

/** Also true for what exports write in place of a missing value. */
export function isEmptyCell(cell: string): boolean {
  return /^([-–—]*|#?n\/a|null|none|nan|\\N)$/i.test(cell);
}

export function hasCallingCode(phoneCell: string): boolean {
  return /^\(?(\+|00)/.test(phoneCell);
}

export function parseText(cell: string, label: string): CellResult<string> {
  const result = v.safeParse(shortText, cell);
  return result.success
    ? { value: result.output }
    : { problem: `${label}: ${result.issues[0].message}.` };
}

export function parseEmail(cell: string): CellResult<string> {
  // Mail clients copy an address as "Name <address>", and spreadsheets as a mailto link.
  const address = /<([^<>]+)>$/.exec(cell)?.[1] ?? cell.replace(/^mailto:/i, '');
  const value = normaliseEmail(address);
  if (value) return { value };
  return { problem: `${quoteCell(cell)} is not an email address. Write it like name@example.com.` };
}

/** Undoes a spreadsheet's number format, as in "1,001" or "1001.0". An exponent has lost digits. */
function removeNumberFormat(cell: string): CellResult<string> {
  if (/^\d([.,]\d+e\+?|e\+)\d+$/i.test(cell)) {
    return {
      problem: `A spreadsheet shortened a number to ${quoteCell(cell)}. Format the column as text and enter the number again.`,
    };
  }
  const digits = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/.exec(cell)?.[1];
  return { value: digits?.replaceAll(',', '') ?? cell };
}

export function parseEmployeeId(cell: string): CellResult<string> {
  const result = removeNumberFormat(cell);
  return 'value' in result ? parseText(result.value, 'Employee ID') : result;
}

export function parsePhone(cell: string, country: string | null): CellResult<string> {
  const result = removeNumberFormat(cell);
  if ('problem' in result) return result;
  const value = normalisePhone(result.value, country);
  if (value) return { value };
  const cause = country || hasCallingCode(cell) ? 'is not a phone number' : 'has no country code';
  return { problem: `${quoteCell(cell)} ${cause}. Write it like +44 7700 900123.` };
}

export function parseRole(cell: string): CellResult<Role> {
  const label = normaliseLabel(cell);
  const value = ROLES.find((role) => ROLE_LABELS[role].includes(label));
  if (value) return { value };
  return { problem: `${quoteCell(cell)} is not a role. Use member, lead or admin.` };
}

export function parseStartDate(cell: string, order?: DateOrder): CellResult<CalendarDate> {
  const readings = parseDateReadings(cell);
  const [date, otherDate] = listPossibleDates(readings);
  if (!date) return { problem: `${quoteCell(cell)} is not a date. Write it like 2027-01-31.` };
  if (!otherDate) return { value: date };

  const value = order && readings[order];
  if (value) return { value };
  return {
    problem: `${quoteCell(cell)} could be ${formatDateText(date)} or ${formatDateText(otherDate)}. Choose the date order, or write it like 2027-01-31.`,
  };
}
