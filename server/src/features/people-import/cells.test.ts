import { addDays } from '@standup/domain/calendar-date';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseEmail, parseEmployeeId, parsePhone, parseStartDate } from './cells.ts';

test.each([
  '2027-01-25',
  '2027/1/25',
  '20270125',
  '2027-01-25T00:00:00Z',
  '25/01/2027',
  '25.1.27',
  '1/25/2027 12:00:00 AM',
  '25-Jan-27',
  'January 25, 2027',
  'Monday, 25th January 2027',
  '46412',
])('reads the date %s', (cell) => {
  expect(parseStartDate(cell)).toEqual({ value: '2027-01-25' });
});

test.each(['31/02/2027', '2027-13-01', '25 Jan', 'Jan-27', 'tomorrow', '2027', '1-3 Feb 2027'])(
  'rejects the date %s',
  (cell) => {
    expect(parseStartDate(cell).problem).toContain('is not a date');
  },
);

test('names both readings of an ambiguous date', () => {
  expect(parseStartDate('01/02/2027').problem).toContain('could be 1 Feb 2027 or 2 Jan 2027');
});

test('reads any date in the given order', () => {
  fc.assert(
    fc.property(fc.nat(20_000), (dayCount) => {
      const value = addDays('1980-01-01', dayCount);
      const [year, month, day] = value.split('-');
      expect(parseStartDate(`${day}/${month}/${year}`, 'day-first')).toEqual({ value });
      expect(parseStartDate(`${month}/${day}/${year}`, 'month-first')).toEqual({ value });
    }),
  );
});

test.each([
  ['+44 7700 900123', null],
  ['+44 (0)7700-900-123', null],
  ['0044 7700 900123', null],
  ['07700 900123', 'GB'],
  ['7700900123', 'GB'],
  ['447700900123.0', 'GB'],
])('reads the phone number %s with country %s', (cell, country) => {
  expect(parsePhone(cell, country)).toEqual({ value: '+447700900123' });
});

test.each([
  ['07700 900123', 'has no country code'],
  ['+44 12', 'is not a phone number'],
  ['4.47701E+11', 'Format the column as text'],
])('explains why %s is not accepted as a phone number', (cell, expected) => {
  expect(parsePhone(cell, null).problem).toContain(expected);
});

test.each(['Sam@Example.com', 'mailto:sam@example.com', 'Sam Lee <sam@example.com>'])(
  'reads the e-mail address %s',
  (cell) => {
    expect(parseEmail(cell)).toEqual({ value: 'sam@example.com' });
  },
);

test.each([
  ['1001.0', '1001'],
  ['12,003', '12003'],
  ['007', '007'],
  ['1E5', '1E5'],
])('reads the employee id %s as %s', (cell, value) => {
  expect(parseEmployeeId(cell)).toEqual({ value });
});
