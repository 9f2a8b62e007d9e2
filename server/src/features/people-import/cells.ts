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

const shortText = text(LIMITS.name);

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

export function parsePhone(cell: string, country: string | null): CellResult<string> {
  if (/^\d[.,]\d+e\+?\d+$/i.test(cell)) {
    return {
      problem: `The spreadsheet turned the phone number into ${quoteCell(cell)}. Format the column as text and enter the number again.`,
    };
  }
  // A number column exported as decimals ends in ".0".
  const value = normalisePhone(cell.replace(/^(\d+)\.0$/, '$1'), country);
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
