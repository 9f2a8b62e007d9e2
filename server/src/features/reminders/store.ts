import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { type Instant, isoOf } from '@standup/domain/time';
import { sql } from 'kysely';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { anyOf, packRows, unpackRows } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { selectSchedules } from '../schedules/store.ts';

export interface Reminder {
  userId: string;
  date: CalendarDate;
}

interface ReminderState {
  userId: string;
  orgId: string;
  orgScheduleRevision: number;
  nextCheckAt: Instant;
  lastRemindedDate: CalendarDate | null;
}

const selectStates = (db: Db) => db.selectFrom('reminder_states').select('user_id');
const isCheckDue = (now: Instant) => sql<boolean>`next_check_at <= ${new Date(now)}`;
const isRevisionOutdated = sql<boolean>`checked_revision < organisations.schedule_revision`;

/** The users whose next check has come, or whose organisation's schedules changed since their last. */
export async function listDueUserIds(db: Db, now: Instant): Promise<string[]> {
  const outdatedStates = selectStates(db)
    .innerJoin('organisations', 'organisations.id', 'org_id')
    .where(isRevisionOutdated);
  // With a union, each condition uses its own index.
  const rows = await selectStates(db).where(isCheckDue(now)).union(outdatedStates).execute();
  return rows.map((row) => row.user_id);
}

/**
 * Returns those of `userIds` that another sweep has not checked in the meantime. The lock makes a
 * concurrent change of a reminder time wait, so that its invalidation is not overwritten.
 */
export async function lockDueUserIds(db: Db, userIds: string[], now: Instant): Promise<string[]> {
  const rows = await selectStates(db)
    .leftJoin('organisations', 'organisations.id', 'org_id')
    .where('user_id', '=', anyOf(userIds))
    .where((eb) => eb.or([isCheckDue(now), isRevisionOutdated]))
    .forUpdate('reminder_states')
    .execute();
  return rows.map((row) => row.user_id);
}

export const findRecipients = prepared((db, params: Params<DateRange & { userIds: string[] }>) =>
  selectSchedules(db, params)
    .innerJoin('reminder_states', 'reminder_states.user_id', 'users.id')
    .select([
      'users.org_id as orgId',
      'organisations.schedule_revision as orgScheduleRevision',
      'users.email',
      'users.active as isActive',
      'users.reminder_time as reminderTime',
      'users.remind_by_email as isEmailEnabled',
      'reminder_states.last_reminded_date as lastRemindedDate',
      sql<CalendarDate | null>`(select max(work_date) from updates where user_id = users.id)`.as(
        'lastPostedDate',
      ),
    ])
    .where('users.id', '=', anyOf(params.userIds)),
);

export async function saveReminderStates(db: Db, states: ReminderState[]): Promise<void> {
  const rows = states.map((state) => ({
    user_id: state.userId,
    org_id: state.orgId,
    checked_revision: state.orgScheduleRevision,
    next_check_at: isoOf(state.nextCheckAt),
    last_reminded_date: state.lastRemindedDate,
  }));
  await db
    .updateTable('reminder_states')
    .from(unpackRows('reminder_states', packRows('reminder_states', rows)))
    .set((eb) => ({
      org_id: eb.ref('given.org_id'),
      checked_revision: eb.ref('given.checked_revision'),
      next_check_at: eb.ref('given.next_check_at'),
      last_reminded_date: eb.ref('given.last_reminded_date'),
    }))
    .whereRef('reminder_states.user_id', '=', 'given.user_id')
    .execute();
}

export async function insertPendingEmails(
  db: Db,
  reminders: Reminder[],
  dueAt: Instant,
): Promise<void> {
  const columns = ['user_id', 'date', 'due_at'] as const;
  const rows = reminders.map(({ userId, date }) => ({
    user_id: userId,
    date,
    due_at: isoOf(dueAt),
  }));
  await buildBulkInsert(db, 'pending_reminder_emails', columns, rows).execute();
}

/** Returns the deleted rows. Of two concurrent callers, only one gets each row. */
export function deleteDueEmails(db: Db, now: Instant): Promise<Reminder[]> {
  return db
    .deleteFrom('pending_reminder_emails')
    .where('due_at', '<=', new Date(now))
    .returning(['user_id as userId', 'date'])
    .execute();
}

export async function isReminderUnread(db: Db, { userId, date }: Reminder): Promise<boolean> {
  const notification = await db
    .selectFrom('notifications')
    .select('id')
    .where('user_id', '=', userId)
    .where('read', '=', false)
    .where('kind', '=', 'reminder')
    .where('date', '=', date)
    .executeTakeFirst();
  return notification !== undefined;
}
