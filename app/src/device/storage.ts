import { Storage as sqlite } from 'expo-sqlite/kv-store';

/** Text by key. Each write is whole or absent, and rejects when the device is full. */
export interface Storage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  valuesUnder(prefix: string): Promise<string[]>;
  removeUnder(prefix: string): Promise<void>;
}

const keysUnder = async (prefix: string) =>
  (await sqlite.getAllKeys()).filter((key) => key.startsWith(prefix));

export const storage: Storage = {
  get: (key) => sqlite.getItem(key),
  set: (key, value) => sqlite.setItem(key, value),
  remove: (key) => sqlite.removeItem(key),
  valuesUnder: async (prefix) =>
    (await sqlite.multiGet(await keysUnder(prefix))).flatMap(([, value]) => value ?? []),
  removeUnder: async (prefix) => sqlite.multiRemove(await keysUnder(prefix)),
};
