import { createSerialQueue } from '../device/serial-queue.ts';
import type { Tabs } from '../device/tabs.ts';
import { Unreachable } from './connection.ts';
import { backoffMs, isRefusal } from './failures.ts';
import type { QueuedWrite, WaitingWrite, WriteContext } from './queued-write.ts';
import type { Shelf } from './shelf.ts';
import { WriteQueue } from './write-queue.ts';
import {
  findReadyWrite,
  findReplacedWrite,
  listCorrectedWrites,
  type QueueState,
} from './write-selection.ts';

interface OutboxOptions {
  shelf: Shelf<WaitingWrite>;
  tabs: Tabs;
  kinds: QueuedWrite<unknown>[];
  context: WriteContext;
  deviceId: string;
  newId(): string;
  getDeviceTime(): number;
  checkReachability(): Promise<boolean>;
}

interface Acknowledgement {
  write: WaitingWrite;
  reply: unknown;
}

type Timer = ReturnType<typeof setTimeout>;

/** How long another tab has to send its own writes, before this one assumes that it closed. */
const TAKEOVER_DELAY_MS = 3000;
const UNREPORTED_LOSS_COUNT = 2;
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
    await this.queue.append(write, () => findReplacedWrite(this.state, write));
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
    await this.queue.setFailureState(writeId, { failure: undefined });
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
      if (findReadyWrite(this.state)) this.scheduleRetry(backoffMs(this.failedRoundCount++));
      else this.failedRoundCount = 0;
    }));
  }

  kindOf(write: WaitingWrite) {
    return this.options.kinds.find(({ kind }) => kind === write.kind);
  }

  private get isOpen(): boolean {
    return this.stopListening !== undefined;
  }

  private get state(): QueueState {
    const { debouncedWriteIds, options } = this;
    return { writes: this.snapshot(), kinds: options.kinds, debouncedWriteIds };
  }

  private async sendReadyWrites(): Promise<void> {
    await this.queue.reload();
    const failedRecords: string[] = [];
    while (this.isOpen) {
      for (const { writeId } of listCorrectedWrites(this.state)) await this.queue.remove(writeId);
      const write = findReadyWrite(this.state, failedRecords);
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
      await this.handleSendError(write, error as Error);
      return false;
    }

    // After `close` the result cannot be cached, so the write stays and is replayed.
    if (!this.isOpen) return false;
    await kind.confirm(context, input, reply);
    await this.queue.remove(writeId);
    this.notifyOtherTabs({ write, reply });
    return true;
  }

  private async handleSendError({ writeId, failureCount = 0 }: WaitingWrite, error: Error) {
    const status = isRefusal(error) ? error.status : undefined;
    const hasNoResponse = error instanceof Unreachable;
    if (status === UNAUTHORISED) throw error;
    if (hasNoResponse && !(await this.options.checkReachability())) throw error;

    // One lost request is normal. Several, from a reachable server, suggest a proxy that blocks it.
    const isReported = !hasNoResponse || failureCount >= UNREPORTED_LOSS_COUNT;
    const refused = status !== undefined && status !== TOO_MANY_REQUESTS;
    await this.queue.setFailureState(writeId, {
      failure: isReported ? { refused, message: error.message } : undefined,
      failureCount: failureCount + 1,
    });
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
    if (findReadyWrite(this.state)) this.scheduleRetry(TAKEOVER_DELAY_MS);
  }
}
