import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arbitrarySchedule, PROPERTY_START_DATE } from '../test/schedules.ts';
import { addDays } from './calendar-date.ts';
import { settle } from './settlement.ts';
import { continueStreak, NO_STREAK } from './streak.ts';
import { DAY, MINUTE } from './time.ts';
import { workDayAt, workDayOn } from './work-day.ts';

const END_TIME = Date.parse(PROPERTY_START_DATE) + 20 * DAY;

const arbitraryPosts = fc.array(
  fc.record({ dayOffset: fc.nat(15), minutesAfterDeadline: fc.integer({ min: -20, max: 5 }) }),
  { maxLength: 20 },
);

function createLedger(schedule, posts) {
  const submissions = posts.map(({ dayOffset, minutesAfterDeadline }, index) => {
    const day = workDayOn(schedule, addDays(PROPERTY_START_DATE, dayOffset));
    const postedAt = (day.deadline ?? day.closesAt) + minutesAfterDeadline * MINUTE;
    return {
      date: workDayAt(schedule, postedAt).date,
      postedAt,
      receivedAt: postedAt,
      credit: 'full',
      arrival: index,
    };
  });
  return {
    ...schedule,
    submissions,
    corrections: [],
    teamId: null,
    createdOn: '2026-01-01',
    streak: NO_STREAK,
    closedThrough: addDays(PROPERTY_START_DATE, -3),
    lockedThrough: null,
  };
}

function applySettlement(ledger, { records, streak, closedThrough }) {
  const recorded = {
    ...ledger.recorded,
    ...Object.fromEntries(records.map((record) => [record.date, record])),
  };
  return {
    ...ledger,
    recorded,
    closedThrough,
    streak: streak ?? continueStreak(NO_STREAK, Object.values(recorded)),
  };
}

test('closing day by day gives the same ledger as closing once after an outage', () => {
  fc.assert(
    fc.property(arbitrarySchedule, arbitraryPosts, (schedule, posts) => {
      const initial = createLedger(schedule, posts);
      let daily = initial;
      for (let now = Date.parse(PROPERTY_START_DATE); now <= END_TIME; now += DAY) {
        daily = applySettlement(daily, settle(daily, {}, now));
      }

      expect(daily).toEqual(applySettlement(initial, settle(initial, {}, END_TIME)));
    }),
  );
});

test('settling closed days again changes nothing', () => {
  fc.assert(
    fc.property(arbitrarySchedule, arbitraryPosts, (schedule, posts) => {
      const initial = createLedger(schedule, posts);
      const closed = applySettlement(initial, settle(initial, {}, END_TIME));

      const repeated = settle(closed, { dates: Object.keys(closed.recorded) }, END_TIME);

      expect(applySettlement(closed, repeated)).toEqual(closed);
    }),
  );
});
