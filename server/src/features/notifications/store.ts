import type { Notification } from '@standup/contract/notifications';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { anyOf, countAll } from '../../db/expressions.ts';
import type { Params } from '../../db/prepared.ts';
import { viewerColumns } from '../sessions/store.ts';

export interface Notice {
  kind: Notification['kind'];
  /** Whose day or update it concerns, and on which date. */
  subjectId?: string;
  date?: CalendarDate;
  /** For a notice that has no subject. */
  teamId?: string;
  excerpt?: string;
}

export type AddressedNotice = Notice & { userId: string; actorId?: string };

const COLUMNS = [
  'user_id',
  'kind',
  'actor_id',
  'subject_id',
  'team_id',
  'date',
  'excerpt',
  'created_at',
] as const;

export async function insertNotifications(
  db: Db,
  notices: AddressedNotice[],
  now: Date,
): Promise<void> {
  const rows = notices.map(({ userId, actorId, subjectId, teamId, kind, date, excerpt }) => ({
    user_id: userId,
    actor_id: actorId,
    subject_id: subjectId,
    team_id: teamId,
    kind,
    date,
    excerpt,
    created_at: now,
  }));
  await buildBulkInsert(db, 'notifications', COLUMNS, rows).execute();
}

export function findViewers(db: Db, userIds: string[]) {
  return db
    .selectFrom('users')
    .select(viewerColumns)
    .where('id', '=', anyOf(userIds))
    .where('active', '=', true)
    .execute();
}

export async function findLeadId(db: Db, teamId: string): Promise<string | null> {
  const team = await db
    .selectFrom('teams')
    .select('lead_id')
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow();
  return team.lead_id;
}

export async function findAdminIds(db: Db, orgId: string): Promise<string[]> {
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where('org_id', '=', orgId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .execute();
  return admins.map(({ id }) => id);
}

export function findNotifications(
  db: Db,
  userId: string,
  before: string | undefined,
  limit: number,
) {
  let query = db
    .selectFrom('notifications as notice')
    .select((eb) => {
      const selectUser = (column: 'notice.actor_id' | 'notice.subject_id') =>
        jsonObjectFrom(
          eb
            .selectFrom('users')
            .select(['users.id', 'users.name'])
            .whereRef('users.id', '=', column),
        );
      const update = eb
        .selectFrom('updates')
        .select(['updates.id', 'updates.user_id as userId', 'team_id as teamId', 'shared'])
        .whereRef('updates.user_id', '=', 'notice.subject_id')
        .whereRef('work_date', '=', 'notice.date');
      const subjectTeamId = eb
        .selectFrom('users')
        .select('users.team_id')
        .whereRef('users.id', '=', 'notice.subject_id')
        .$asScalar();
      return [
        'notice.id',
        'kind',
        'date',
        'excerpt',
        'read',
        'created_at as createdAt',
        selectUser('notice.actor_id').as('actor'),
        selectUser('notice.subject_id').as('subject'),
        eb.fn.coalesce('notice.team_id', subjectTeamId).as('subjectTeamId'),
        jsonObjectFrom(update).as('update'),
      ];
    })
    .where('notice.user_id', '=', userId);
  if (before) {
    query = query.where(
      'arrival',
      '<',
      db
        .selectFrom('notifications')
        .select('arrival')
        .where('id', '=', before)
        .where('user_id', '=', userId),
    );
  }
  return query.orderBy('arrival', 'desc').limit(limit).execute();
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('notifications')
    .select(countAll.as('count'))
    .where('user_id', '=', userId)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markNotificationsRead(
  db: Db,
  userId: string,
  id: string | undefined,
): Promise<void> {
  const unread = db
    .updateTable('notifications')
    .set({ read: true })
    .where('user_id', '=', userId)
    .where('read', '=', false);
  await (id ? unread.where('id', '=', id) : unread).execute();
}

/** The notifications of one kind that are about a date of any of `subjectIds`. */
export interface NoticeFilter {
  kind: Notice['kind'];
  subjectIds: string[];
  date: CalendarDate;
}

export async function saveNoticesRead(
  db: Db,
  userId: string,
  { kind, subjectIds, date }: NoticeFilter,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('user_id', '=', userId)
    .where('read', '=', false)
    .where('kind', '=', kind)
    .where('subject_id', '=', anyOf(subjectIds))
    .where('date', '=', date)
    .execute();
}

/** Marks the user's reminders and nudges up to `workDate` as read. */
export function buildRemindersRead(
  db: Db,
  { userId, workDate }: Params<{ userId: string; workDate: CalendarDate }>,
) {
  return (
    db
      .updateTable('notifications')
      .set({ read: true })
      .where('user_id', '=', userId)
      .where('kind', 'in', ['reminder', 'nudge'])
      .where('date', '<=', workDate)
      // A literal, so that a prepared plan can use the partial index of unread rows.
      .where('read', '=', sql.lit(false))
  );
}
