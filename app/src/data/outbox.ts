import type { Tabs } from '../device/tabs.ts';
import { Unreachable } from './connection.ts';
import { backoffMs, isRefusal } from './failures.ts';
import type { QueuedWrite, WaitingWrite, WriteContext } from './queued-write.ts';
import type { Shelf } from './shelf.ts';

interface Parts {
  shelf: Shelf<WaitingWrite>;
  tabs: Tabs;
  kinds: QueuedWrite<unknown>[];
  context: WriteContext;
  newId(): string;
  deviceNow(): number;
}

interface Acknowledgement {
  write: WaitingWrite;
  reply: unknown;
}

/** One person's writes to one server: stored first, sent in order, and removed only when acknowledged. */
export class Outbox {
  private waiting: WaitingWrite[] = [];
  private readonly listeners = new Set<() => void>();
  private storing: Promise<unknown> = Promise.resolve();
  private sending: Promise<void> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failedRounds = 0;
  private stopListening?: () => void;

  constructor(private readonly parts: Parts) {}

  async open(): Promise<void> {
    this.stopListening = this.parts.tabs.listen(this.parts.shelf.prefix, (message) => {
      void this.hearOtherTab(message as Acknowledgement | undefined);
    });
    await this.reload();
  }

  /** Resolves once nothing more will be stored. */
  async close(): Promise<void> {
    this.stopListening?.();
    this.stopListening = undefined;
    clearTimeout(this.retryTimer);
    await this.storing;
  }

  snapshot = (): WaitingWrite[] => this.waiting;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once the write is safe on the device, and rejects if the device has no room. */
  async add<Input>(kind: QueuedWrite<Input>, input: Input): Promise<void> {
    const write = {
      writeId: this.parts.newId(),
      kind: kind.kind,
      record: kind.recordOf(input),
      input,
      queuedAt: this.parts.deviceNow(),
    };
    await this.inTurn(() =>
      this.store({ ...write, position: (this.waiting.at(-1)?.position ?? 0) + 1 }),
    );
    void this.send();
  }

  async retry(write: WaitingWrite): Promise<void> {
    await this.mark(write, undefined);
    await this.send();
  }

  async discard(write: WaitingWrite): Promise<void> {
    await this.remove(write);
    await this.send();
  }

  /** Sends all that can be sent, and arranges to try again for what could not. */
  send(): Promise<void> {
    const { tabs, shelf } = this.parts;
    this.sending = this.sending
      .then(() => tabs.oneAtATime(shelf.prefix, () => this.sendRound()))
      .catch(() => undefined)
      .then(() => this.planRetry());
    return this.sending;
  }

  private get isOpen(): boolean {
    return this.stopListening !== undefined;
  }

  private async sendRound(): Promise<void> {
    await this.reload();
    const held = new Set<string>();
    for (const write of this.waiting) {
      if (!this.isOpen) return;
      const sent =
        !held.has(write.record) && !write.failure?.refused && (await this.sendOne(write));
      if (!sent) held.add(write.record);
    }
  }

  /** Throws when the failure is not this write's own, which ends the round. */
  private async sendOne(write: WaitingWrite): Promise<boolean> {
    const kind = this.kindOf(write);
    // A tab that runs a newer release queued it, and will send it.
    if (!kind) return false;

    const stamp = {
      writeId: write.writeId,
      queuedMs: Math.max(0, this.parts.deviceNow() - write.queuedAt),
    };
    let reply: unknown;
    try {
      reply = await kind.send(this.parts.context.api, { ...(write.input as object), ...stamp });
    } catch (error) {
      if (error instanceof Unreachable || (isRefusal(error) && error.status === 401)) throw error;
      await this.mark(write, { refused: isRefusal(error), message: (error as Error).message });
      return false;
    }
    if (this.isOpen) await kind.confirm(this.parts.context, write.input, reply);
    await this.remove(write, { write, reply });
    return true;
  }

  private planRetry(): void {
    clearTimeout(this.retryTimer);
    const refused = new Set(
      this.waiting.filter(({ failure }) => failure?.refused).map(({ record }) => record),
    );
    if (this.waiting.every(({ record }) => refused.has(record))) this.failedRounds = 0;
    else if (this.isOpen)
      this.retryTimer = setTimeout(() => void this.send(), backoffMs(this.failedRounds++));
  }

  private async hearOtherTab(acknowledged: Acknowledgement | undefined): Promise<void> {
    if (acknowledged) {
      const { write, reply } = acknowledged;
      await this.kindOf(write)?.confirm(this.parts.context, write.input, reply);
    }
    await this.reload();
    // The other tab may close before it has sent everything.
    this.planRetry();
  }

  kindOf(write: WaitingWrite) {
    return this.parts.kinds.find(({ kind }) => kind === write.kind);
  }

  private reload(): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.parts.shelf.all();
      if (stored.length > 0 || this.waiting.length > 0) this.show(stored);
    });
  }

  private mark(write: WaitingWrite, failure: WaitingWrite['failure']): Promise<void> {
    return this.inTurn(async () => {
      const stillWaiting = this.waiting.some(({ writeId }) => writeId === write.writeId);
      if (this.isOpen && stillWaiting) await this.store({ ...write, failure });
    });
  }

  private async store(write: WaitingWrite): Promise<void> {
    await this.parts.shelf.set(write.writeId, write);
    this.show([...this.others(write), write]);
    this.parts.tabs.tellOthers(this.parts.shelf.prefix);
  }

  private remove(write: WaitingWrite, acknowledged?: Acknowledgement): Promise<void> {
    return this.inTurn(async () => {
      await this.parts.shelf.remove(write.writeId);
      this.show(this.others(write));
      this.parts.tabs.tellOthers(this.parts.shelf.prefix, acknowledged);
    });
  }

  private others(write: WaitingWrite): WaitingWrite[] {
    return this.waiting.filter(({ writeId }) => writeId !== write.writeId);
  }

  private show(writes: WaitingWrite[]): void {
    this.waiting = writes.sort(
      (first, second) => first.position - second.position || first.queuedAt - second.queuedAt,
    );
    this.listeners.forEach((listener) => listener());
  }

  /** Storage is changed one step at a time, so that a slow read cannot undo a later write. */
  private inTurn(step: () => Promise<void>): Promise<void> {
    const result = this.storing.then(step);
    this.storing = result.catch(() => undefined);
    return result;
  }
}
