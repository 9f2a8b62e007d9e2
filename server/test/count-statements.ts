import pg from 'pg';
import { vi } from 'vitest';

/** How many statements reach PostgreSQL from this process while the work runs. */
export async function countStatements(work: () => Promise<unknown>) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await work();
    // A change of the plan mode depends on the connection's previous use, so it is not counted.
    return query.mock.calls.filter(([text]) => !String(text).startsWith('set plan_cache_mode'))
      .length;
  } finally {
    query.mockRestore();
  }
}
