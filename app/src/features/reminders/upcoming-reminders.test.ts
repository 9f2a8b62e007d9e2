import { expect, test } from 'vitest';
import { listUpcomingReminders } from './upcoming-reminders.ts';

const MONDAY = {
  date: '2027-01-11',
  remindAt: '2027-01-11T09:00:00Z',
  deadline: '2027-01-11T09:30:00Z',
  deadlineTime: '09:30',
  closesAt: '2027-01-12T00:00:00Z',
};
const SUNDAY_NOON = Date.parse('2027-01-10T12:00:00Z');

test('a reminder before the deadline names the deadline', () => {
  expect(listUpcomingReminders([MONDAY], null, SUNDAY_NOON)).toEqual([
    { date: MONDAY.date, remindAt: Date.parse(MONDAY.remindAt), deadlineTime: '09:30' },
  ]);
});

test('a reminder after the deadline does not name it', () => {
  const day = { ...MONDAY, remindAt: '2027-01-11T11:00:00Z' };

  expect(listUpcomingReminders([day], null, SUNDAY_NOON)).toMatchObject([{ deadlineTime: null }]);
});

test('a reminder in the past is omitted', () => {
  expect(listUpcomingReminders([MONDAY], null, Date.parse(MONDAY.remindAt))).toEqual([]);
});

test('a reminder after its date closes is omitted', () => {
  const day = { ...MONDAY, remindAt: '2027-01-11T23:30:00Z', closesAt: '2027-01-11T23:00:00Z' };

  expect(listUpcomingReminders([day], null, SUNDAY_NOON)).toEqual([]);
});

test('a reminder is delayed until the previous date closes', () => {
  const sunday = { date: '2027-01-10', remindAt: null, closesAt: '2027-01-11T09:10:00Z' };

  expect(listUpcomingReminders([sunday, MONDAY], null, SUNDAY_NOON)).toMatchObject([
    { remindAt: Date.parse(sunday.closesAt) },
  ]);
});
