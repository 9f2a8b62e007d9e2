import { type Insertable, sql } from 'kysely';
import type { Db } from './database.ts';
import { packRows, unpackRows } from './expressions.ts';
import type { DB } from './tables.ts';

/** An insert of any number of `rows`, including none, with one parameter. */
export function buildBulkInsert<Table extends keyof DB>(
  db: Db,
  table: Table,
  columns: readonly (keyof DB[Table] & string)[],
  rows: Partial<Insertable<DB[Table]>>[],
) {
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  return db
    .insertInto(table)
    .columns(columns)
    .expression(sql`select ${columnList} from ${unpackRows(table, packRows(table, rows))}`);
}
