import type { Db } from './database.ts';

/** Runs the work in a transaction, or in the one that is already open. */
export function transact<Scope extends { db: Db }, Result>(
  scope: Scope,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  if (scope.db.isTransaction) return work(scope);
  return scope.db.transaction().execute((db) => work({ ...scope, db }));
}
