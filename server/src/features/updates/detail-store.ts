import { type InferResult, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { anyOf, epochMs } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { otherTexts } from './store.ts';

export function selectUpdateDetails(db: Db) {
  return db
    .selectFrom('updates')
    .innerJoin('users', 'users.id', 'updates.user_id')
    .select((eb) => [
      'updates.id',
      'updates.user_id as userId',
      'users.name as authorName',
      'updates.team_id as teamId',
      'updates.work_date as workDate',
      'updates.shared',
      'updates.finished',
      'updates.next',
      'updates.blockers',
      'updates.blocker_ids as blockerIds',
      'updates.via_voice as viaVoice',
      'updates.revision',
      'updates.read_revision as readRevision',
      'updates.read_by_lead_at as readByLeadAt',
      otherTexts,
      jsonArrayFrom(
        eb
          .selectFrom('blockers as blocker')
          .select((row) => [
            'blocker.id',
            'text',
            'status',
            epochMs(row.ref('raised_at')).as('raisedAt'),
          ])
          .where('blocker.id', '=', anyOf(eb.ref('updates.blocker_ids')))
          .orderBy(sql`array_position(updates.blocker_ids, blocker.id)`),
      ).as('blockerItems'),
      jsonArrayFrom(
        eb
          .selectFrom('focus_items as item')
          .select(['item.id', 'text'])
          .whereRef('item.user_id', '=', 'updates.user_id')
          .whereRef('settled_on', '=', 'updates.work_date')
          .where('state', '=', 'done')
          // An item quotes the update that made it, so it shows only to that update's readers too.
          .innerJoin('updates as origin', 'origin.id', 'item.update_id')
          .whereRef('origin.team_id', 'is not distinct from', 'updates.team_id')
          .whereRef('origin.shared', '>=', 'updates.shared')
          .orderBy('for_date')
          .orderBy('position'),
      ).as('focusDone'),
      jsonArrayFrom(
        eb
          .selectFrom('focus_items as item')
          .select(['item.id', 'text', 'times_carried as timesCarried'])
          .whereRef('item.update_id', '=', 'updates.id')
          .where('carried_from_id', 'is not', null)
          .orderBy('position'),
      ).as('focusCarried'),
      jsonArrayFrom(
        eb
          .selectFrom('comments')
          .innerJoin('users as writer', 'writer.id', 'comments.author_id')
          .select((row) => [
            'comments.id',
            'body',
            jsonBuildObject({ id: row.ref('writer.id'), name: row.ref('writer.name') }).as(
              'author',
            ),
            epochMs(row.ref('comments.created_at')).as('createdAt'),
          ])
          .whereRef('comments.update_id', '=', 'updates.id')
          .orderBy('comments.arrival'),
      ).as('comments'),
    ]);
}
export type UpdateDetail = InferResult<ReturnType<typeof selectUpdateDetails>>[number];

/** Also finds it by the id that a second device gave the same day's update. */
export const findUpdateDetail = prepared((db, p: Params<{ id: string }>) =>
  selectUpdateDetails(db)
    .innerJoin('submissions', (join) =>
      join
        .onRef('submissions.user_id', '=', 'updates.user_id')
        .onRef('submissions.work_date', '=', 'updates.work_date'),
    )
    .where('submissions.id', '=', p.id),
);
