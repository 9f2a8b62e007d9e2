import { randomUUID } from 'node:crypto';
import { tabs } from '../src/device/tabs.ts';

export function createMemoryStorage() {
  const entries = new Map<string, string>();
  const listKeys = (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix));
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    setMany: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    remove: async (key) => void entries.delete(key),
    valuesUnder: async (prefix) => listKeys(prefix).map((key) => entries.get(key)),
    removeUnder: async (prefix) => listKeys(prefix).forEach((key) => entries.delete(key)),
  };
}

/** An in-memory phone. `sharedFiles` and `copiedTexts` record what the app sent to the system. */
export function createFakeDevice(overrides = {}) {
  const sharedFiles = [];
  const copiedTexts = [];
  return {
    sharedFiles,
    copiedTexts,
    ownServer: null,
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    tabs,
    files: {
      share: async (file) => void sharedFiles.push(file),
      deleteSharedCopies: () => void sharedFiles.splice(0),
      pick: async () => null,
    },
    localReminders: null,
    useRecorder: () => ({ start: async () => 'denied' }),
    newId: randomUUID,
    onNetworkChange: () => () => undefined,
    copyText: async (text) => copiedTexts.push(text),
    tapLightly: () => undefined,
    ...overrides,
  };
}
