import { DAY } from '@standup/domain/time';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { backoffMs, isRefusal } from './failures.ts';
import type { Shelf } from './shelf.ts';

export interface KeptQuery {
  format: number;
  hash: string;
  key: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Raise it when a kept reply changes shape. Only copies of the server's data are then dropped. */
const FORMAT = 1;
const KEPT_FOR = 90 * DAY;

/** Spread into a query's options to keep its data on the device, for opening with no connection. */
export const KEPT = { meta: { kept: true }, gcTime: Infinity };

export function createCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failures, error) => !isRefusal(error) && failures < 2,
        retryDelay: (failures) => backoffMs(failures),
      },
      // What may wait goes through the outbox. Anything else should fail at once.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores kept queries, then stores each by itself when it changes. Returns how to stop. */
export async function keepOnDevice(
  cache: QueryClient,
  shelf: Shelf<KeptQuery>,
): Promise<() => void> {
  const stored = new Map<string, Pick<KeptQuery, 'data' | 'updatedAt'>>();
  for (const { format, hash, key, data, updatedAt } of await shelf.all()) {
    if (format !== FORMAT || Date.now() - updatedAt > KEPT_FOR) {
      await shelf.remove(hash);
      continue;
    }
    cache.getQueryCache().build(cache, { queryKey: key, ...KEPT });
    // Dated 1, so that it is stale whatever the device's clock has done since.
    stored.set(hash, { data: cache.setQueryData(key, data, { updatedAt: 1 }), updatedAt });
  }

  return cache.getQueryCache().subscribe(({ type, query }) => {
    const { queryHash: hash, queryKey: key, state, meta } = query;
    if (type === 'removed' && stored.delete(hash)) void shelf.remove(hash);
    if (type !== 'updated' || !meta?.kept || state.data === undefined) return;

    const latest = { data: state.data as unknown, updatedAt: Date.now() };
    const before = stored.get(hash);
    if (before && before.data === latest.data && latest.updatedAt - before.updatedAt < DAY) return;
    stored.set(hash, latest);
    // A copy that does not fit is no loss. The next change tries again.
    shelf
      .set(hash, { format: FORMAT, hash, key: key as QueryKey, ...latest })
      .catch(() => stored.delete(hash));
  });
}
