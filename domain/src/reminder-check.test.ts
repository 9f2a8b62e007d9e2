import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkReminder } from './reminder-check.ts';
import { isAllowedShift } from './shift.ts';
import { DAY, MINUTES_PER_DAY, wallTimeOf } from './time.ts';

const wallTime = fc.nat(MINUTES_PER_DAY - 1).map(wallTimeOf);
const shift = fc
  .record({ weekday: fc.integer({ min: 1, max: 7 }), start: wallTime, end: wallTime })
  .filter(isAllowedShift);
const recipients = fc
  .record({
    zone: fc.constantFrom('Europe/London', 'America/New_York', 'Asia/Kolkata'),
    shifts: fc.uniqueArray(shift, { selector: ({ weekday }) => weekday }),
    reminderTime: fc.option(wallTime),
  })
  .map((fields) => ({
    ...fields,
    cutoffMinutes: 30,
    startDate: '2027-01-01',
    lastDay: null,
    holidays: [],
    workingSaturdays: [],
    leave: [],
    recorded: {},
    isActive: true,
    lastPostedDate: null,
    lastRemindedDate: null,
  }));
// March includes the clock changes of New York and London.
const instants = fc.nat(31 * DAY).map((offset) => Date.parse('2027-03-01') + offset);

test('the next check is in the future', () => {
  fc.assert(
    fc.property(recipients, instants, (recipient, now) => {
      expect(checkReminder(recipient, now).nextCheckAt).toBeGreaterThan(now);
    }),
  );
});

test('no reminder falls due before the next check', () => {
  fc.assert(
    fc.property(recipients, instants, (recipient, now) => {
      const { workDate, isReminderDue, nextCheckAt } = checkReminder(recipient, now);
      const checkedRecipient = { ...recipient, lastRemindedDate: isReminderDue ? workDate : null };

      expect(checkReminder(checkedRecipient, nextCheckAt - 1).isReminderDue).toBe(false);
    }),
  );
});
