import {
  type CalendarDate,
  type DateRange,
  getEnclosingRange,
} from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { createBatchedLookup } from '../../db/batched-lookup.ts';
import { anyOf, epochMs } from '../../db/expressions.ts';
import { type Params, prepareJsonRows } from '../../db/prepared.ts';
import { selectSchedules } from '../schedules/store.ts';

/** The work date is not known until the schedule is read, so this covers every date that is still open. */
const findHomes = prepareJsonRows((db, p: Params<DateRange & { userIds: string[] }>) => {
  const userId = sql.ref<string>('users.id');
  const lastClosed = sql.ref<CalendarDate>('standings.closed_through');
  return selectSchedules(db, p)
    .innerJoin('standings', 'standings.user_id', 'users.id')
    .select([
      'users.reminder_time as reminderTime',
      'standings.streak',
      'standings.best_streak as bestStreak',
      'standings.xp',
      sql<number>`(select count(*) from blockers where user_id = users.id and resolved_at is null)`.as(
        'openBlockers',
      ),
      sql<number>`(select count(*) from notifications where user_id = users.id and not read)`.as(
        'unreadNotifications',
      ),
      db
        .selectFrom('submissions')
        .select((eb) => epochMs(eb.ref('posted_at')).as('postedAt'))
        .where('user_id', '=', userId)
        .orderBy('work_date', 'desc')
        .orderBy('posted_at')
        .limit(sql.lit(1))
        .as('lastPostedAt'),
      jsonArrayFrom(
        db
          .selectFrom('updates')
          .select(['id', 'work_date as workDate', 'shared', 'finished', 'next', 'blockers'])
          .where('updates.user_id', '=', userId)
          .where('work_date', '>', lastClosed),
      ).as('updates'),
      jsonArrayFrom(
        db
          .selectFrom('focus_items')
          .select([
            'id',
            'text',
            'state',
            'for_date as forDate',
            'update_id as updateId',
            'times_carried as timesCarried',
            'settled_on as settledOn',
          ])
          .where('focus_items.user_id', '=', userId)
          .where((eb) => eb('settled_on', 'is', null).or('settled_on', '>', lastClosed))
          .orderBy('for_date')
          .orderBy('update_id')
          .orderBy('position'),
      ).as('focus'),
    ])
    .where('users.id', '=', anyOf(p.userIds));
});

export const findHome = createBatchedLookup(
  (db, keys: readonly (DateRange & { userId: string })[]) =>
    findHomes(db, { userIds: keys.map(({ userId }) => userId), ...getEnclosingRange(keys) }),
  (row, key) => row.userId === key.userId,
);
