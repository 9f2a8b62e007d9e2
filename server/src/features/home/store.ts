import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { prepareBatchedLookup } from '../../db/batched-lookup.ts';
import type { Db } from '../../db/database.ts';
import { epochMs } from '../../db/expressions.ts';
import type { Params } from '../../db/prepared.ts';
import { selectSchedules } from '../schedules/store.ts';

/** The work date is not known until the schedule is read, so this covers every date that is still open. */
function selectHome(db: Db, p: Params<DateRange & { userId: string }>) {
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
        .where('user_id', '=', p.userId)
        .orderBy('work_date', 'desc')
        .orderBy('posted_at')
        .limit(sql.lit(1))
        .as('lastPostedAt'),
      jsonArrayFrom(
        db
          .selectFrom('updates')
          .select(['id', 'work_date as workDate', 'shared', 'finished', 'next', 'blockers'])
          .where('updates.user_id', '=', p.userId)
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
          .where('focus_items.user_id', '=', p.userId)
          .where((eb) => eb('settled_on', 'is', null).or('settled_on', '>', lastClosed))
          .orderBy('for_date')
          .orderBy('update_id')
          .orderBy('position'),
      ).as('focus'),
    ])
    .where('users.id', '=', p.userId);
}

export const findHome = prepareBatchedLookup(
  { userId: 'uuid', from: 'date', to: 'date' },
  selectHome,
);
