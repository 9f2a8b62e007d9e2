import type { Change, ChangePage } from '@standup/contract/changes';
import { createSerialQueue } from '../device/serial-queue.ts';
import type { Tabs } from '../device/tabs.ts';
import { Observable } from './observable.ts';
import type { Shelf } from './shelf.ts';

interface ReplicaOptions<Value> {
  shelf: Shelf<number>;
  tabs: Tabs;
  fetchChanges(query: { since: number }): Promise<ChangePage<Value>>;
}

const CURSOR_KEY = 'cursor';

/**
 * The device's copy of one of the user's collections. It fetches only the records that changed
 * after its cursor, and stores each record under a key of its own.
 */
export class Replica<Value> {
  /** The records that the server has confirmed. Undefined until they are loaded or fetched. */
  readonly records = new Observable<Value[] | undefined>(undefined);
  private readonly changesById = new Map<string, Change<Value>>();
  private readonly storedChanges: Shelf<Change<Value>>;
  private readonly enqueueSync = createSerialQueue();
  private readonly enqueueStorage = createSerialQueue();
  /** Null until the first page has been fetched. */
  private cursor: number | null = null;
  private loading?: Promise<void>;

  constructor(private readonly options: ReplicaOptions<Value>) {
    this.storedChanges = options.shelf.within('records');
  }

  get key(): string {
    return this.options.shelf.prefix;
  }

  /** Reads the device's storage, on the first call only. */
  load(): Promise<void> {
    // If the storage is unreadable, the cursor stays null and `sync` fetches everything.
    return (this.loading ??= this.readStorage().catch(() => undefined));
  }

  /** Fetches every change after the cursor. */
  sync(): Promise<void> {
    return this.enqueueSync(async () => {
      await this.load();
      let page;
      do {
        const since = this.cursor ?? 0;
        page = await this.options.fetchChanges({ since });
        if (page.cursor === this.cursor) return;
        this.cursor = page.cursor;
        this.mergeChanges(page.changes);
        await this.storeChanges(page.changes, { since, cursor: page.cursor });
      } while (page.hasMore);
    });
  }

  /** Applies the response to a write. The cursor stays, since other changes may precede this one. */
  async applyChange(change: Change<Value>): Promise<void> {
    await this.load();
    this.mergeChanges([change]);
    await this.storeChanges([change]);
  }

  private async readStorage(): Promise<void> {
    // The cursor is read first: records that are newer than it are harmless, but older ones are not.
    const cursor = await this.options.shelf.get(CURSOR_KEY);
    const changes = await this.storedChanges.all();
    this.cursor = cursor;
    if (cursor !== null || changes.length > 0) this.mergeChanges(changes);
  }

  /** The higher change number wins, so a slow poll or a replayed response cannot undo a change. */
  private mergeChanges(changes: Change<Value>[]): void {
    const newerChanges = changes.filter(
      ({ id, changeNumber }) => changeNumber > (this.changesById.get(id)?.changeNumber ?? 0),
    );
    if (newerChanges.length === 0 && this.records.get()) return;

    for (const change of newerChanges) this.changesById.set(change.id, change);
    const records = Array.from(this.changesById.values(), ({ record }) => record);
    this.records.set(records.filter((record) => record !== null));
  }

  private async storeChanges(
    changes: Change<Value>[],
    range?: { since: number; cursor: number },
  ): Promise<void> {
    const { shelf, tabs } = this.options;
    const writeStorage = async () => {
      // Another tab may have stored later changes, and a failed write may have left a gap.
      const storedCursor = (await shelf.get(CURSOR_KEY)) ?? 0;
      const unstored = changes.filter(({ changeNumber }) => changeNumber > storedCursor);
      await this.storedChanges.setMany(
        unstored.map((change) => [change.id, this.changesById.get(change.id) ?? change]),
      );
      if (range && range.since <= storedCursor && storedCursor <= range.cursor)
        await shelf.set(CURSOR_KEY, range.cursor);
    };
    // On failure the stored cursor stays behind, so the next start fetches these changes again.
    await this.enqueueStorage(() => tabs.oneAtATime(shelf.prefix, writeStorage)).catch(
      () => undefined,
    );
  }
}
