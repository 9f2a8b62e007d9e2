import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { WaitingWrite } from './queued-write.ts';
import { useSession } from './session.ts';

export function useOutbox(): WaitingWrite[] {
  const { outbox } = useSession();
  return useSyncExternalStore(outbox.subscribe, outbox.snapshot);
}

/** The unsent writes of `kinds`, oldest first. Other writes cause no render. `kinds` must be stable. */
export function useWaitingWrites(kinds: string[]): WaitingWrite[] {
  const { outbox } = useSession();
  const getSnapshot = useMemo(() => {
    let snapshot: WaitingWrite[] = [];
    return () => {
      const writes = outbox.snapshot().filter(({ kind }) => kinds.includes(kind));
      snapshot = replaceEqualDeep(snapshot, writes);
      return snapshot;
    };
  }, [outbox, kinds]);
  return useSyncExternalStore(outbox.subscribe, getSnapshot);
}
