import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { invalidatePlanMode, setPlanMode } from './plan-mode.ts';
import { statementNames } from './statement-names.ts';

/** PostgreSQL could not be reached, or the connection failed. The request can be retried. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`PostgreSQL is unavailable: ${message || code}`);
  }
}

// SQLSTATE classes 08 (connection exception) and 57P (shutdown), and a read-only standby.
const CONNECTION_ERROR_CODES = /^(08|57P|25006)/;

function isConnectionError(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || CONNECTION_ERROR_CODES.test(error.code ?? '');
}

/**
 * Checks a client out of `pool` for Kysely. It names the prepared statements, which Kysely would
 * send unnamed, and it discards the client after a connection error or a timeout.
 */
export async function acquireConnection(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  let connectionError: DatabaseUnavailableError | undefined;

  async function runQuery(text: string, values: unknown[]) {
    // Otherwise the ROLLBACK after a timeout would wait for a second timeout.
    if (connectionError) throw connectionError;
    try {
      const name = statementNames.get(text);
      if (values.length > 0) await setPlanMode(client, name ? 'force_generic_plan' : 'auto');
      // pg copies a config object property by property, which is slow, so it holds the minimum.
      const result = await client.query(name ? { name, text } : text, values);
      if (result.command === 'ROLLBACK') invalidatePlanMode(client);
      return result;
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      connectionError = new DatabaseUnavailableError(error);
      throw connectionError;
    }
  }

  const connection = { query: runQuery, release: () => client.release(connectionError) };
  return connection as unknown as PostgresPoolClient;
}
