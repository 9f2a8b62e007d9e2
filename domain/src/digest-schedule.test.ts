import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDueDigestDate } from './digest-schedule.ts';
import { MINUTE, wallTimeOf } from './time.ts';

const SCHEDULE = {
  timezone: 'Europe/London',
  sendTime: '10:00',
  scheduledAt: 0,
  claimedDate: null,
};

test('the send time is local to the time zone', () => {
  const schedule = { ...SCHEDULE, timezone: 'Pacific/Auckland' };
  expect(findDueDigestDate(schedule, Date.parse('2027-01-11T21:00:00Z'))).toBe('2027-01-12');
});

test('a digest enabled after its send time skips that date', () => {
  const schedule = { ...SCHEDULE, scheduledAt: Date.parse('2027-01-12T15:00:00Z') };
  expect(findDueDigestDate(schedule, Date.parse('2027-01-12T15:01:00Z'))).toBeNull();
});

test('a digest missed in an outage is still due that evening', () => {
  expect(findDueDigestDate(SCHEDULE, Date.parse('2027-01-12T23:00:00Z'))).toBe('2027-01-12');
});

test('any send time is due exactly once per date across a clock change', () => {
  const startAt = Date.parse('2027-03-27T00:00:00Z');
  const endAt = Date.parse('2027-03-29T23:00:00Z');
  fc.assert(
    fc.property(fc.nat(47), (halfHourIndex) => {
      const schedule = { ...SCHEDULE, sendTime: wallTimeOf(halfHourIndex * 30) };
      const dueDates = [];
      for (let now = startAt; now < endAt; now += 30 * MINUTE) {
        const date = findDueDigestDate({ ...schedule, claimedDate: dueDates.at(-1) ?? null }, now);
        if (date) dueDates.push(date);
      }
      expect(dueDates).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
    }),
  );
});
