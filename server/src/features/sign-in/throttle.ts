// Limits account enumeration. A throttled IP address can still sign in, because an office shares
// one address, but its failures no longer distinguish known accounts from unknown ones.
import { MINUTE } from '@standup/domain/time';
import { transact } from '../../db/transaction.ts';
import type { Caller } from '../../http/context.ts';
import { keyedHash } from '../../keys.ts';
import type { Scope } from '../../services.ts';
import {
  countResponsesAfter,
  deleteResponsesBefore,
  insertResponse,
  lockIpAddress,
} from './throttle-store.ts';

export type CallerScope = Scope & { caller: Caller };

const MAX_UNKNOWN_ACCOUNT_RESPONSES = 20;
const THROTTLE_WINDOW = 15 * MINUTE;

function hashIpAddress({ settings, caller }: CallerScope): string {
  return keyedHash(settings, 'ip-address', caller.address());
}

export async function isThrottled(scope: CallerScope): Promise<boolean> {
  const cutoff = new Date(scope.now - THROTTLE_WINDOW);
  const responseCount = await countResponsesAfter(scope.db, hashIpAddress(scope), cutoff);
  return responseCount >= MAX_UNKNOWN_ACCOUNT_RESPONSES;
}

/** Counts one `NO_ACCOUNT` response. Returns false, and counts nothing, if the caller is throttled. */
export function reserveUnknownAccountResponse(outerScope: CallerScope): Promise<boolean> {
  return transact(outerScope, async (scope) => {
    const ipHash = hashIpAddress(scope);
    await lockIpAddress(scope.db, ipHash);
    if (await isThrottled(scope)) return false;
    await insertResponse(scope.db, ipHash, new Date(scope.now));
    return true;
  });
}

export function pruneThrottle({ db, now }: Scope): Promise<void> {
  return deleteResponsesBefore(db, new Date(now - THROTTLE_WINDOW));
}
