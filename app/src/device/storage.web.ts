import { createStore, del, get, promisifyRequest, set, setMany } from 'idb-keyval';
import type { Storage } from './storage.ts';

const store = createStore('standup', 'entries');
const under = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const storage: Storage = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  setMany: (entries) => setMany(entries, store),
  remove: (key) => del(key, store),
  valuesUnder: (prefix) =>
    store('readonly', (entries) => promisifyRequest<string[]>(entries.getAll(under(prefix)))),
  removeUnder: (prefix) =>
    store('readwrite', (entries) => {
      entries.delete(under(prefix));
      return promisifyRequest(entries.transaction);
    }),
};
