import pg from 'pg';
import { vi } from 'vitest';

/** How many statements reach PostgreSQL from this process while the work runs. */
export async function countStatements(work: () => Promise<unknown>) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await work();
    return query.mock.calls.length;
  } finally {
    query.mockRestore();
  }
}
