import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addFailure, getLockEnd, getNextSendTime, UNLOCKED } from './sign-in-limits.ts';
import { HOUR, MINUTE } from './time.ts';

const ascendingTimes = fc
  .array(fc.nat(3 * HOUR), { minLength: 20, maxLength: 200 })
  .map((times) => times.toSorted((first, second) => first - second));

/** The time from each entry to the one `distance` entries later. */
const listSpans = (times, distance) =>
  times.slice(distance).map((time, index) => time - times[index]);

function listAcceptedSends(requestTimes) {
  const sendTimes = [];
  for (const time of requestTimes) if (time >= getNextSendTime(sendTimes)) sendTimes.push(time);
  return sendTimes;
}

test('at most five failures are checked in any 15 minutes', () => {
  fc.assert(
    fc.property(ascendingTimes, (attemptTimes) => {
      const checkedTimes = [];
      let state = UNLOCKED;
      for (const time of attemptTimes) {
        if (getLockEnd(state, time) === null) checkedTimes.push(time);
        state = addFailure(state, time);
      }
      expect(Math.min(...listSpans(checkedTimes, 5))).toBeGreaterThanOrEqual(15 * MINUTE);
    }),
  );
});

test('a failure during a lock changes nothing', () => {
  const state = { failureCount: 5, lockedUntil: 15 * MINUTE };
  fc.assert(
    fc.property(fc.nat(15 * MINUTE - 1), (now) => {
      expect(addFailure(state, now)).toEqual(state);
    }),
  );
});

test('accepted sends are at least a minute apart', () => {
  fc.assert(
    fc.property(ascendingTimes, (requestTimes) => {
      expect(Math.min(...listSpans(listAcceptedSends(requestTimes), 1))).toBeGreaterThanOrEqual(
        MINUTE,
      );
    }),
  );
});

test('at most five sends are accepted in any hour', () => {
  fc.assert(
    fc.property(ascendingTimes, (requestTimes) => {
      expect(Math.min(...listSpans(listAcceptedSends(requestTimes), 5))).toBeGreaterThanOrEqual(
        HOUR,
      );
    }),
  );
});
