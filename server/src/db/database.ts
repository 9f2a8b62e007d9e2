import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { acquireConnection } from './connection.ts';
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

const SESSION_OPTIONS = [
  // JIT compilation costs more than it saves on short statements.
  '-c jit=off',
  // The default of 4 assumes a spinning disk, and scans 10,000 users to join the 20 of a team.
  '-c random_page_cost=1.1',
  // Releases the locks of a server process that lost its network in the middle of a transaction.
  '-c idle_in_transaction_session_timeout=120s',
].join(' ');

interface DatabaseOptions {
  maxConnections?: number;
  /** Limits the wait for a connection, and for each statement's result. By default there is no limit. */
  timeoutMs?: number;
}

function createPool(config: pg.PoolConfig, logger: FastifyBaseLogger): pg.Pool {
  // An `error` event without a listener would terminate the process.
  const logError = (error: Error) =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  return new pg.Pool({ ...config, keepAlive: true, keepAliveInitialDelayMillis: 30_000 })
    .on('error', logError)
    .on('connect', (client) => client.on('error', logError));
}

export function openDatabase(
  url: string,
  logger: FastifyBaseLogger,
  { maxConnections = 10, timeoutMs }: DatabaseOptions = {},
): Database {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
  };
  const pool = createPool(
    { ...config, max: maxConnections, types, options: SESSION_OPTIONS },
    logger,
  );
  const jobPool = createPool({ ...config, max: 4 }, logger);
  const dialect = new PostgresDialect({
    pool: { connect: () => acquireConnection(pool), end: () => pool.end() },
  });

  return {
    db: new Kysely<DB>({ dialect }),
    jobPool,
    async close() {
      await Promise.all([pool.end(), jobPool.end()]);
    },
  };
}
