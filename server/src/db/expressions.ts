import type { Instant } from '@standup/domain/time';
import { type Expression, expressionBuilder, type Insertable, sql } from 'kysely';
import type { DB } from './tables.ts';

/** For `where('id', '=', anyOf(ids))`: one parameter, however long the list. */
export const anyOf = <Value>(values: Expression<Value[]> | Value[]) => sql<Value>`any(${values})`;

/**
 * `anyOf` for a subquery of a few ids, which are then looked up by key. With `in`, the planner can
 * overestimate their number and scan the outer table.
 */
export const matchSelectedIds = (ids: Expression<unknown>) => sql<string>`any(array${ids})`;

/** A timestamp as an `Instant`, which unlike a Date survives being nested in JSON. */
export const epochMs = <Value>(timestamp: Expression<Value>) =>
  sql<
    null extends Value ? Instant | null : Instant
  >`(date_part('epoch', ${timestamp}) * 1000)::bigint`;

export const countAll = sql<number>`count(*)`;

/** Starts a subquery that takes what it needs from the outer query as arguments. */
export const subquery = expressionBuilder<DB>();

/** Any number of rows in one parameter: `packRows` makes the argument and `unpackRows` reads it. */
export const packRows = <Table extends keyof DB>(
  _table: Table,
  rows: Partial<Insertable<DB[Table]>>[],
) => JSON.stringify(rows);

export const unpackRows = <Table extends keyof DB>(
  table: Table,
  packed: Expression<string> | string,
) => sql<DB[Table]>`json_populate_recordset(null::${sql.table(table)}, ${packed})`.as('given');

/** For `doUpdateSet`: these columns take the values of the row that met the conflict. */
export const fromExcluded = <Column extends string>(columns: readonly Column[]) =>
  Object.fromEntries(
    columns.map((column) => [column, sql.ref(`excluded.${column}`)]),
  ) as unknown as Record<Column, Expression<never>>;
