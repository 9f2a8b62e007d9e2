import DataLoader from 'dataloader';
import type { Db } from './database.ts';

/** A longer queue is split, so that it runs on several connections. */
const MAX_BATCH_SIZE = 16;

/**
 * Makes concurrent requests share a statement. The lookups of one event loop iteration form a batch,
 * so batches grow with the load and an idle server does not wait. No row is cached.
 */
export function createBatchedLookup<Key, Row>(
  findRows: (db: Db, keys: readonly Key[]) => Promise<Row[]>,
  isRowOfKey: (row: Row, key: Key) => boolean,
) {
  const loadersByDb = new WeakMap<Db, DataLoader<Key, Row | undefined>>();

  function createLoader(db: Db) {
    async function loadBatch(keys: readonly Key[]) {
      const rows = await findRows(db, keys);
      return keys.map((key) => rows.find((row) => isRowOfKey(row, key)));
    }
    const loader = new DataLoader(loadBatch, {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });
    loadersByDb.set(db, loader);
    return loader;
  }

  return (db: Db, key: Key) => (loadersByDb.get(db) ?? createLoader(db)).load(key);
}
