import { sql } from 'kysely';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';

/**
 * Runs `work` in a transaction that is serialised with the organisation's other admin changes, so
 * a check such as "another admin remains" holds until commit. Acquire it before locking people.
 */
export function withOrganisationLock<Result>(
  outerScope: ActorScope,
  work: (scope: ActorScope) => Promise<Result>,
): Promise<Result> {
  return transact(outerScope, async (scope) => {
    const lockName = `organisation/${scope.actor.orgId}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(scope.db);
    return work(scope);
  });
}
