import { type Compilable, type CompiledQuery, type Expression, type RawBuilder, sql } from 'kysely';
import type { Db } from './database.ts';
import { statementNames } from './statement-names.ts';

/** Stands for each argument while a statement is built. */
export type Params<Args> = { [Name in keyof Args]: RawBuilder<Args[Name]> };

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

const placeholders = new Proxy({}, { get: (_, name) => sql.val(new Placeholder(name)) });

/**
 * A statement for a busy path: compiled on first use, and planned once per connection.
 * Elsewhere, plain Kysely queries read better and are fast enough.
 */
export function prepared<Args, Row>(build: (db: Db, params: Params<Args>) => Compilable<Row>) {
  let compiled: CompiledQuery<Row> | undefined;

  return async (db: Db, args: Args): Promise<Row[]> => {
    if (!compiled) {
      compiled = build(db, placeholders as Params<Args>).compile();
      if (!statementNames.has(compiled.sql))
        statementNames.set(compiled.sql, `s${statementNames.size}`);
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    // `splice` empties pg's array, which survives minor garbage collections. Rows left in it are
    // promoted to the old generation, which adds over 100 MB to the heap during an export.
    return rows.splice(0);
  };
}

/**
 * `prepared` for rows of JSON-safe values. Each row arrives as a single JSON column, because pg does
 * work for each column of every result.
 */
export function prepareJsonRows<Args, Row>(
  build: (db: Db, params: Params<Args>) => Expression<Row>,
) {
  const runStatement = prepared((db, params: Params<Args>) =>
    db
      .selectFrom(sql`${build(db, params)}`.as('result'))
      .select(sql<Row>`to_json(result)`.as('row')),
  );
  return async (db: Db, args: Args) => (await runStatement(db, args)).map(({ row }) => row);
}
