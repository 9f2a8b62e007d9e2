import type { Nudge } from '@standup/contract/nudges';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Db } from '../../db/database.ts';
import { packRows, unpackRows } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';

export const findNudges = prepared((db, params: Params<{ teamId: string; from: CalendarDate }>) =>
  db
    .selectFrom('nudges')
    .innerJoin('users', 'users.id', 'nudges.user_id')
    .select(['nudges.user_id as userId', 'nudges.work_date as workDate'])
    .where('users.team_id', '=', params.teamId)
    .where('nudges.work_date', '>=', params.from)
    .orderBy('nudges.user_id')
    .orderBy('nudges.work_date'),
);

/** Returns the inserted nudges. Duplicates and deactivated users are skipped. */
export function insertNudges(db: Db, nudges: Nudge[]): Promise<Nudge[]> {
  const rows = nudges.map(({ userId, workDate }) => ({ user_id: userId, work_date: workDate }));
  return db
    .insertInto('nudges')
    .columns(['user_id', 'work_date'])
    .expression(
      db
        .selectFrom(unpackRows('nudges', packRows('nudges', rows)))
        .innerJoin('users', 'users.id', 'given.user_id')
        .select(['given.user_id', 'given.work_date'])
        .where('users.active', '=', true),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['user_id as userId', 'work_date as workDate'])
    .execute();
}
