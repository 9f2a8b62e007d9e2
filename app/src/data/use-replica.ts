import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { WaitingWrite } from './queued-write.ts';
import type { Replica } from './replica.ts';
import { useOutbox } from './use-waiting-writes.ts';

/** The query holds no data. It gives `replica.sync` its retries, its error and its refetch triggers. */
export function getSyncQuery<Value>(replica: Replica<Value>) {
  return queryOptions({
    queryKey: ['replica', replica.key],
    queryFn: () => replica.sync().then(() => null),
  });
}

/** The replica's records with the outbox's writes applied, in the shape that `Loaded` takes. */
export function useReplica<Value, LocalValue>(
  replica: Replica<Value>,
  applyWrites: (confirmed: Value[], writes: WaitingWrite[]) => LocalValue[],
) {
  const confirmed = useSyncExternalStore(replica.records.subscribe, replica.records.get);
  const writes = useOutbox();
  const { error, refetch } = useQuery(getSyncQuery(replica));
  // The query is paused while offline, so it would not load the stored records.
  useEffect(() => void replica.load(), [replica]);

  const data = useMemo(() => {
    const records = applyWrites(confirmed ?? [], writes);
    // Records that were created offline show even before the first sync.
    return confirmed || records.length > 0 ? records : undefined;
  }, [applyWrites, confirmed, writes]);
  return { data, error, refetch };
}
