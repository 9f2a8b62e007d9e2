import type { Storage } from '../device/storage.ts';
import { Shelf } from './shelf.ts';

/** The part of the device's storage that belongs to one user of one server. */
export function openAccountStorage(storage: Storage, serverUrl: string, userId: string) {
  let isErased = false;
  const guardedStorage: Storage = {
    ...storage,
    set: async (key, value) => (isErased ? undefined : storage.set(key, value)),
    setMany: async (entries) => (isErased ? undefined : storage.setMany(entries)),
  };
  const shelf = new Shelf(guardedStorage, `account/${serverUrl}/${userId}/`);

  /** Deletes everything and ignores later writes, such as that of a response still in transit. */
  function erase(): Promise<void> {
    isErased = true;
    return shelf.clear();
  }

  return { shelf, erase };
}

/** A random id by which the server recognises this device's own successive edits. */
export async function getOrCreateDeviceId(shelf: Shelf, createId: () => string): Promise<string> {
  const deviceShelf = shelf.within<string>('device');
  const storedId = await deviceShelf.get('id');
  if (storedId) return storedId;

  const deviceId = createId();
  // If the storage is full, the id lasts until the app closes.
  await deviceShelf.set('id', deviceId).catch(() => undefined);
  return deviceId;
}
