import { createSerialQueue } from '../device/serial-queue.ts';
import { Observable } from './observable.ts';
import type { WaitingWrite } from './queued-write.ts';
import type { Shelf } from './shelf.ts';

export type NewWrite = Omit<WaitingWrite, 'position'>;

function compareQueueOrder(first: WaitingWrite, second: WaitingWrite): number {
  return first.position - second.position || first.queuedAt - second.queuedAt;
}

/** The outbox's storage: one key per write, mirrored in memory in queue order. */
export class WriteQueue {
  readonly writes = new Observable<WaitingWrite[]>([]);
  /** Serialises storage access, so that a slow read cannot undo a later write. */
  private readonly enqueue = createSerialQueue();

  constructor(private readonly shelf: Shelf<WaitingWrite>) {}

  /** Reads what other tabs have stored. A write that is already in memory keeps its identity. */
  reload(): Promise<void> {
    return this.enqueue(async () => {
      const stored = await this.shelf.all();
      const known = new Map(this.writes.get().map((write) => [write.writeId, write]));
      const isUnchanged =
        stored.length === known.size && stored.every(({ writeId }) => known.has(writeId));
      if (isUnchanged) return;
      const writes = stored.map((write) => known.get(write.writeId) ?? write);
      this.writes.set(writes.sort(compareQueueOrder));
    });
  }

  /** Stores `newWrite` last. `findReplaced` runs once every earlier operation has finished. */
  append(newWrite: NewWrite, findReplaced: () => WaitingWrite | undefined): Promise<void> {
    return this.enqueue(async () => {
      const writes = this.writes.get();
      const replaced = findReplaced();
      const write = { ...newWrite, position: (writes.at(-1)?.position ?? 0) + 1 };
      // In this order, a crash between the two steps leaves both writes rather than neither.
      await this.shelf.set(write.writeId, write);
      if (replaced) await this.shelf.remove(replaced.writeId);
      this.writes.set([...writes.filter((other) => other !== replaced), write]);
    });
  }

  /** Not stored: after a restart the write is sent again, and fails again if the cause remains. */
  setFailureState(
    writeId: string,
    state: Pick<WaitingWrite, 'failure' | 'failureCount'>,
  ): Promise<void> {
    return this.enqueue(async () => {
      this.writes.set(
        this.writes
          .get()
          .map((write) => (write.writeId === writeId ? { ...write, ...state } : write)),
      );
    });
  }

  remove(writeId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.shelf.remove(writeId);
      this.writes.set(this.writes.get().filter((write) => write.writeId !== writeId));
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(async () => undefined);
  }
}
