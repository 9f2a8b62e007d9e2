import { HOUR, type Instant, MINUTE } from './time.ts';

export const CODE_LIFETIME = 10 * MINUTE;
const CODE_SEND_INTERVAL = MINUTE;
export const CODE_SEND_WINDOW = HOUR;
const MAX_SENDS_PER_WINDOW = 5;

const MAX_FAILURES = 5;
const LOCK_DURATION = 15 * MINUTE;

export interface LockState {
  failureCount: number;
  lockedUntil: Instant | null;
}

export const UNLOCKED: LockState = { failureCount: 0, lockedUntil: null };

/** The end of the lock that is in force at `now`, or null if there is none. */
export function getLockEnd({ lockedUntil }: Pick<LockState, 'lockedUntil'>, now: Instant) {
  return lockedUntil !== null && now < lockedUntil ? lockedUntil : null;
}

/** The state after a failed attempt at `now`. An expired lock restarts the count. */
export function addFailure(state: LockState, now: Instant): LockState {
  if (getLockEnd(state, now) !== null) return state;
  const failureCount = state.lockedUntil === null ? state.failureCount + 1 : 1;
  return { failureCount, lockedUntil: failureCount >= MAX_FAILURES ? now + LOCK_DURATION : null };
}

/** The earliest instant of the next send on a channel, given its `sendTimes` in ascending order. */
export function getNextSendTime(sendTimes: Instant[]): Instant {
  const latest = sendTimes.at(-1) ?? -Infinity;
  const oldestInQuota = sendTimes.at(-MAX_SENDS_PER_WINDOW) ?? -Infinity;
  return Math.max(latest + CODE_SEND_INTERVAL, oldestInQuota + CODE_SEND_WINDOW);
}
