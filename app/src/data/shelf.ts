import type { Storage } from '../device/storage.ts';

export class StorageFull extends Error {}

function throwStorageFull(cause: unknown): never {
  throw new StorageFull('The device storage rejected a write', { cause });
}

/** JSON values under one prefix of the device's storage. */
export class Shelf<Value = unknown> {
  constructor(
    private readonly storage: Storage,
    readonly prefix: string,
  ) {}

  within<Inner>(name: string): Shelf<Inner> {
    return new Shelf(this.storage, `${this.prefix}${name}/`);
  }

  async get(key: string): Promise<Value | null> {
    return JSON.parse((await this.storage.get(this.prefix + key)) ?? 'null') as Value | null;
  }

  async all(): Promise<Value[]> {
    return (await this.storage.valuesUnder(this.prefix)).map((text) => JSON.parse(text) as Value);
  }

  async set(key: string, value: Value): Promise<void> {
    await this.storage.set(this.prefix + key, JSON.stringify(value)).catch(throwStorageFull);
  }

  /** Stores all of `entries` or none. */
  async setMany(entries: [key: string, value: Value][]): Promise<void> {
    await this.storage
      .setMany(entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]))
      .catch(throwStorageFull);
  }

  remove(key: string): Promise<void> {
    return this.storage.remove(this.prefix + key);
  }

  clear(): Promise<void> {
    return this.storage.removeUnder(this.prefix);
  }
}
