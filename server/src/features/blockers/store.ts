import type { BlockerPlan } from '@standup/domain/blocker-plan';
import { type Instant, isoOf } from '@standup/domain/time';
import type { Expression, InferResult } from 'kysely';
import type { Db } from '../../db/database.ts';
import { anyOf, fromExcluded, packRows, unpackRows } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';

const COLUMNS = ['id', 'user_id', 'update_id', 'text', 'raised_at'] as const;

/** `rows` is the result of `packBlockers`. */
export function buildBlockerUpsert(db: Db, rows: Expression<string>) {
  return db
    .insertInto('blockers')
    .columns(COLUMNS)
    .expression(db.selectFrom(unpackRows('blockers', rows)).select(COLUMNS))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fromExcluded(['text'])));
}

export function buildBlockerDelete(db: Db, ids: Expression<string[]>) {
  return db.deleteFrom('blockers').where('id', '=', anyOf(ids));
}

export function packBlockers(
  update: { id: string; userId: string; writtenAt: Instant },
  lines: BlockerPlan['save'],
): string {
  const rows = lines.map(({ id, text }) => ({
    id,
    text,
    user_id: update.userId,
    update_id: update.id,
    raised_at: isoOf(update.writtenAt),
  }));
  return packRows('blockers', rows);
}

const selectOpen = (db: Db) =>
  db
    .selectFrom('blockers')
    .innerJoin('users', 'users.id', 'blockers.user_id')
    .innerJoin('updates', 'updates.id', 'blockers.update_id')
    .select([
      'blockers.id',
      'blockers.text',
      'blockers.raised_at as raisedAt',
      'users.id as userId',
      'users.name',
      'updates.id as updateId',
      'updates.team_id as teamId',
      'updates.shared',
    ])
    .where('blockers.resolved_at', 'is', null)
    .orderBy('blockers.raised_at')
    .orderBy('blockers.arrival');
export type OpenBlockerRow = InferResult<ReturnType<typeof selectOpen>>[number];

export const findOpenOfPerson = prepared((db, p: Params<{ userId: string }>) =>
  selectOpen(db).where('users.id', '=', p.userId),
);

/** Open blockers follow the person, whichever team they were raised in. */
export const findOpenOfTeam = prepared((db, p: Params<{ teamId: string }>) =>
  selectOpen(db).where('users.team_id', '=', p.teamId),
);

export function findHolder(db: Db, id: string) {
  return db
    .selectFrom('blockers')
    .innerJoin('users', 'users.id', 'blockers.user_id')
    .select(['users.id as userId', 'users.team_id as teamId'])
    .where('blockers.id', '=', id)
    .executeTakeFirst();
}

export async function saveResolution(db: Db, id: string, resolvedAt: Date | null): Promise<void> {
  const status = resolvedAt ? 'resolved' : 'open';
  await db
    .updateTable('blockers')
    .set({ status, resolved_at: resolvedAt })
    .where('id', '=', id)
    .where('status', '<>', status)
    .execute();
}
