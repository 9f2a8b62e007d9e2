import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { statementNames } from './statement-names.ts';
import type { DB } from './tables.ts';

export type Db = Kysely<DB>;

export interface Database {
  db: Db;
  /** The job queue has connections of its own, so that a rush of requests cannot starve it. */
  jobPool: pg.Pool;
  close(): Promise<void>;
}

// By default pg turns a date into local midnight, and counts and decimals into strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Kysely sends every statement unnamed, and PostgreSQL keeps the plan of a named one only. */
function withNamedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: statementNames.get(text), text, values });
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export function openDatabase(url: string, logger: FastifyBaseLogger, connections = 10): Database {
  const openPool = (options: pg.PoolConfig) => {
    // Without listeners, a connection that drops would end the process.
    const onError = (error: Error) =>
      logger.warn({ reason: error.message }, 'Lost a database connection');
    return new pg.Pool({ connectionString: url, ...options })
      .on('error', onError)
      .on('connect', (client) => client.on('error', onError));
  };
  const pool = openPool({ max: connections, types, options: '-c jit=off' });
  const jobPool = openPool({ max: 4 });

  return {
    db: new Kysely<DB>({ dialect: new PostgresDialect({ pool: withNamedStatements(pool) }) }),
    jobPool,
    async close() {
      await Promise.all([pool.end(), jobPool.end()]);
    },
  };
}
