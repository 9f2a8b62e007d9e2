import { createSerialQueue } from '../device/serial-queue.ts';
import type { Tabs } from '../device/tabs.ts';
import { Unreachable } from './connection.ts';
import { backoffMs, isRefusal } from './failures.ts';
import type { QueuedWrite, WaitingWrite, WriteContext } from './queued-write.ts';
import type { Shelf } from './shelf.ts';
import { type NewWrite, WriteQueue } from './write-queue.ts';

interface OutboxOptions {
  shelf: Shelf<WaitingWrite>;
  tabs: Tabs;
  kinds: QueuedWrite<unknown>[];
  context: WriteContext;
  deviceId: string;
  newId(): string;
  getDeviceTime(): number;
}

interface Acknowledgement {
  write: WaitingWrite;
  reply: unknown;
}

type Timer = ReturnType<typeof setTimeout>;

/** How long another tab has to send its own writes, before this one assumes that it closed. */
const TAKEOVER_DELAY_MS = 3000;
const UNAUTHORISED = 401;
const TOO_MANY_REQUESTS = 429;

/** One user's writes to one server: stored first, sent in order, and removed only when acknowledged. */
export class Outbox {
  readonly snapshot: () => WaitingWrite[];
  readonly subscribe: (listener: () => void) => () => void;
  private readonly queue: WriteQueue;
  private readonly enqueueRound = createSerialQueue();
  private readonly enqueueTabMessage = createSerialQueue();
  private readonly debouncedWriteIds = new Set<string>();
  private nextRound?: Promise<void>;
  private debounceTimer?: Timer;
  private retryTimer?: Timer;
  private failedRoundCount = 0;
  private stopListening?: () => void;

  constructor(private readonly options: OutboxOptions) {
    this.queue = new WriteQueue(options.shelf);
    this.snapshot = this.queue.writes.get;
    this.subscribe = this.queue.writes.subscribe;
  }

  async open(): Promise<void> {
    const { tabs, shelf } = this.options;
    this.stopListening = tabs.listen(shelf.prefix, (message) => {
      void this.enqueueTabMessage(() => this.handleTabMessage(message as Acknowledgement));
    });
    await this.queue.reload();
  }

  /** Stops sending, and resolves once the writes that were already added are stored. */
  async close(): Promise<void> {
    this.stopListening?.();
    this.stopListening = undefined;
    clearTimeout(this.retryTimer);
    clearTimeout(this.debounceTimer);
    await this.queue.waitUntilIdle();
  }

  /** Resolves once the write is stored on the device, and rejects with `StorageFull` otherwise. */
  async add<Input>(kind: QueuedWrite<Input>, input: Input): Promise<void> {
    const writeId = this.options.newId();
    const queuedAt = this.options.getDeviceTime();
    if (kind.debounceMs) {
      this.debouncedWriteIds.add(writeId);
      clearTimeout(this.debounceTimer);
      this.debounceTimer = setTimeout(() => void this.flush(), kind.debounceMs);
    }
    const write = { writeId, kind: kind.kind, record: kind.recordOf(input), input, queuedAt };
    await this.queue.append(write, () => this.findReplacedWrite(write));
    this.notifyOtherTabs();
    if (!kind.debounceMs) void this.send();
  }

  /** Ends the debounce delay of every write added so far, and sends. */
  async flush(): Promise<void> {
    const writeIds = [...this.debouncedWriteIds];
    await this.queue.waitUntilIdle();
    for (const writeId of writeIds) this.debouncedWriteIds.delete(writeId);
    await this.send();
  }

  async retry({ writeId }: WaitingWrite): Promise<void> {
    await this.queue.setFailure(writeId, undefined);
    await this.send();
  }

  async discard({ writeId }: WaitingWrite): Promise<void> {
    await this.queue.remove(writeId);
    this.notifyOtherTabs();
    await this.send();
  }

  /** Sends every write that is ready, and schedules a retry. Calls during a round share the next. */
  send(): Promise<void> {
    const { tabs, shelf } = this.options;
    return (this.nextRound ??= this.enqueueRound(async () => {
      this.nextRound = undefined;
      // An error leaves the write in the queue, and the retry sends it again.
      await tabs.oneAtATime(shelf.prefix, () => this.sendReadyWrites()).catch(() => undefined);
      if (this.findReadyWrite()) this.scheduleRetry(backoffMs(this.failedRoundCount++));
      else this.failedRoundCount = 0;
    }));
  }

  kindOf(write: WaitingWrite) {
    return this.options.kinds.find(({ kind }) => kind === write.kind);
  }

  private get isOpen(): boolean {
    return this.stopListening !== undefined;
  }

  private canReplace(later: NewWrite, earlier: WaitingWrite): boolean {
    if (later.kind !== earlier.kind || later.record !== earlier.record) return false;
    return this.kindOf(earlier)?.canReplace?.(later.input, earlier.input) ?? false;
  }

  /** A record's first write may be in transit, so it stays: a late arrival must count as a replay. */
  private findReplacedWrite(write: NewWrite): WaitingWrite | undefined {
    const recordWrites = this.snapshot().filter(({ record }) => record === write.record);
    const previous = recordWrites.at(-1);
    if (!previous || !this.canReplace(write, previous)) return;
    const isUnsent = recordWrites.length > 1 || this.debouncedWriteIds.has(previous.writeId);
    return isUnsent ? previous : undefined;
  }

  /** A rejected write stops blocking its record once the user has queued a correction. */
  private async removeCorrectedWrites(): Promise<void> {
    const writes = this.snapshot();
    for (const [index, write] of writes.entries()) {
      if (!write.failure?.refused) continue;
      const isCorrected = writes.slice(index + 1).some((later) => this.canReplace(later, write));
      if (isCorrected) await this.queue.remove(write.writeId);
    }
  }

  /** The first write that no earlier write of its record blocks. */
  private findReadyWrite(failedRecords: string[] = []): WaitingWrite | undefined {
    const blockedRecords = new Set(failedRecords);
    for (const write of this.snapshot()) {
      const isHeld = write.failure?.refused || this.debouncedWriteIds.has(write.writeId);
      if (!isHeld && !blockedRecords.has(write.record)) return write;
      blockedRecords.add(write.record);
    }
  }

  private async sendReadyWrites(): Promise<void> {
    await this.queue.reload();
    const failedRecords: string[] = [];
    while (this.isOpen) {
      await this.removeCorrectedWrites();
      const write = this.findReadyWrite(failedRecords);
      if (!write) return;
      if (!(await this.sendWrite(write))) failedRecords.push(write.record);
    }
  }

  /** Returns whether it was acknowledged. Throws if the error would affect every other write too. */
  private async sendWrite(write: WaitingWrite): Promise<boolean> {
    const { context, deviceId, getDeviceTime } = this.options;
    const { writeId, input } = write;
    const kind = this.kindOf(write);
    // A tab that runs a newer release queued it, and will send it.
    if (!kind) return false;

    let reply: unknown;
    try {
      const queuedMs = Math.max(0, getDeviceTime() - write.queuedAt);
      reply = await kind.send(context.api, { ...(input as object), writeId, deviceId, queuedMs });
    } catch (error) {
      const status = isRefusal(error) ? error.status : undefined;
      if (error instanceof Unreachable || status === UNAUTHORISED) throw error;
      const refused = status !== undefined && status !== TOO_MANY_REQUESTS;
      await this.queue.setFailure(writeId, { refused, message: (error as Error).message });
      return false;
    }

    // After `close` the result cannot be cached, so the write stays and is replayed.
    if (!this.isOpen) return false;
    await kind.confirm(context, input, reply);
    await this.queue.remove(writeId);
    this.notifyOtherTabs({ write, reply });
    return true;
  }

  private scheduleRetry(delayMs: number): void {
    clearTimeout(this.retryTimer);
    if (this.isOpen) this.retryTimer = setTimeout(() => void this.send(), delayMs);
  }

  private notifyOtherTabs(acknowledgement?: Acknowledgement): void {
    this.options.tabs.tellOthers(this.options.shelf.prefix, acknowledgement);
  }

  private async handleTabMessage(acknowledgement: Acknowledgement | undefined): Promise<void> {
    if (acknowledgement) {
      const { write, reply } = acknowledgement;
      await this.kindOf(write)?.confirm(this.options.context, write.input, reply);
    }
    await this.queue.reload();
    if (this.findReadyWrite()) this.scheduleRetry(TAKEOVER_DELAY_MS);
  }
}
