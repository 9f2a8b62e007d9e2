import type { QueuedWrite, WaitingWrite } from './queued-write.ts';
import type { NewWrite } from './write-queue.ts';

export interface QueueState {
  writes: WaitingWrite[];
  kinds: QueuedWrite<unknown>[];
  debouncedWriteIds: ReadonlySet<string>;
}

function canReplace({ kinds }: QueueState, later: NewWrite, earlier: WaitingWrite): boolean {
  if (later.kind !== earlier.kind || later.record !== earlier.record) return false;
  const definition = kinds.find(({ kind }) => kind === later.kind);
  return definition?.canReplace?.(later.input, earlier.input) ?? false;
}

/** The queued write that `newWrite` makes unnecessary. */
export function findReplacedWrite(state: QueueState, newWrite: NewWrite): WaitingWrite | undefined {
  const recordWrites = state.writes.filter(({ record }) => record === newWrite.record);
  const previous = recordWrites.at(-1);
  if (!previous || !canReplace(state, newWrite, previous)) return undefined;
  // A record's first write may be in transit. It stays, so that a late arrival counts as a replay.
  const isUnsent = recordWrites.length > 1 || state.debouncedWriteIds.has(previous.writeId);
  return isUnsent ? previous : undefined;
}

/** The rejected writes for which the user has since queued a replacement. */
export function listCorrectedWrites(state: QueueState): WaitingWrite[] {
  return state.writes.filter(
    (write, index) =>
      write.failure?.refused &&
      state.writes.slice(index + 1).some((later) => canReplace(state, later, write)),
  );
}

/** The first write that can be sent and that no earlier write of its record blocks. */
export function findReadyWrite(
  { writes, debouncedWriteIds }: QueueState,
  failedRecords: string[] = [],
): WaitingWrite | undefined {
  const blockedRecords = new Set(failedRecords);
  for (const write of writes) {
    const isSendable = !write.failure?.refused && !debouncedWriteIds.has(write.writeId);
    if (isSendable && !blockedRecords.has(write.record)) return write;
    blockedRecords.add(write.record);
  }
  return undefined;
}
