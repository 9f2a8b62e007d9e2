import { isoOf, MINUTE } from '@standup/domain/time';
import { transact } from '../../db/transaction.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { type Credentials, lockCredentials, saveFailures } from './store.ts';

const FAILURES_TO_LOCK = 5;
const LOCK_TIME = 15 * MINUTE;

function locked(now: number, until: number): Refusal {
  const minutes = Math.ceil((until - now) / MINUTE);
  const message = `Too many failed attempts. Sign-in is locked for ${minutes} minute${minutes === 1 ? '' : 's'}.`;
  return new Refusal(429, 'ACCOUNT_LOCKED', message, { until: isoOf(until) });
}

/** Runs one check of a secret under the account's lock, and counts it if it fails. */
export async function attempt(
  outer: Scope,
  userId: string,
  check: (scope: Scope, credentials: Credentials) => Promise<boolean>,
  whenWrong: () => Refusal,
): Promise<void> {
  // The refusal is returned and thrown afterwards, since a throw would roll the count back.
  const refusal = await transact(outer, async (scope) => {
    const { db, now } = scope;
    const credentials = await lockCredentials(db, userId);
    const lockedUntil = credentials.lockedUntil?.getTime();
    if (lockedUntil && now < lockedUntil) return locked(now, lockedUntil);
    if (await check(scope, credentials)) return null;

    const failures = (lockedUntil ? 0 : credentials.failures) + 1;
    const locks = failures >= FAILURES_TO_LOCK;
    await saveFailures(db, userId, failures, locks ? new Date(now + LOCK_TIME) : null);
    return locks ? locked(now, now + LOCK_TIME) : whenWrong();
  });
  if (refusal) throw refusal;
}

export function clearFailures({ db }: Scope, userId: string): Promise<void> {
  return saveFailures(db, userId, 0, null);
}
