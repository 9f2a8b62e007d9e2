import DataLoader from 'dataloader';
import { type Expression, sql } from 'kysely';
import type { Db } from './database.ts';
import { type Params, prepared } from './prepared.ts';

/** A longer queue is split, so that it runs on several connections. */
const MAX_BATCH_SIZE = 8;

type SqlTypes<Args> = Record<keyof Args, 'uuid' | 'date' | 'timestamptz'>;
type BuildLookup<Args, Row> = (db: Db, params: Params<Args>) => Expression<Row>;

/** A statement that runs the lookup for each element of the JSON array `batch`, in order. */
function prepareBatch<Args, Row>(types: SqlTypes<Args>, build: BuildLookup<Args, Row>) {
  const entries = Object.entries<string>(types);
  const columns = sql.join(entries.map(([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`));
  const params = Object.fromEntries(entries.map(([name]) => [name, sql.id('args', name)]));

  return prepared((db, { batch }: Params<{ batch: string }>) =>
    db
      .selectFrom(
        sql`rows from (json_to_recordset(${batch}) as (${columns})) with ordinality`.as('args'),
      )
      .select(
        sql<Row | null>`(select to_json(result) from ${build(db, params as Params<Args>)} as result)`.as(
          'row',
        ),
      )
      .orderBy(sql`ordinality`),
  );
}

/**
 * Prepares a query for at most one row of JSON-safe values. The calls of one event loop iteration
 * share a statement, so batches grow with the load and an idle server does not wait. Validate the
 * arguments first, because one that is not of its type fails the whole batch.
 */
export function prepareBatchedLookup<Args, Row>(
  types: SqlTypes<NoInfer<Args>>,
  build: BuildLookup<Args, Row>,
) {
  const runBatch = prepareBatch(types, build);
  const loadersByDb = new WeakMap<Db, DataLoader<Args, Row | undefined>>();

  function createLoader(db: Db) {
    async function loadRows(batch: readonly Args[]) {
      const results = await runBatch(db, { batch: JSON.stringify(batch) });
      return results.map(({ row }) => (row as Row | null) ?? undefined);
    }
    const loader = new DataLoader(loadRows, {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });
    loadersByDb.set(db, loader);
    return loader;
  }

  return (db: Db, args: Args) => (loadersByDb.get(db) ?? createLoader(db)).load(args);
}
