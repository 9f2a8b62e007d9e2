import { useMemo, useSyncExternalStore } from 'react';
import type { QueuedWrite, WaitingWrite } from './queued-write.ts';
import { useSession } from './session.ts';

export function useOutbox(): WaitingWrite[] {
  const { outbox } = useSession();
  return useSyncExternalStore(outbox.subscribe, outbox.snapshot);
}

/** The unsent writes of one kind, oldest first, to lay over cached data. */
export function useWaitingWrites<Input>({ kind }: QueuedWrite<Input>): WaitingWrite<Input>[] {
  const all = useOutbox();
  return useMemo(
    () => all.filter((write) => write.kind === kind) as WaitingWrite<Input>[],
    [all, kind],
  );
}
