import type { BlockerPlan } from '@standup/domain/blocker-plan';
import type { planFocus } from '@standup/domain/focus-plan';
import type { UpdateText } from '@standup/domain/update-text';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Credit } from '@standup/domain/submission';
import { type Instant, isoOf } from '@standup/domain/time';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { epochMs, fromExcluded, packRows, unpackRows } from '../../db/expressions.ts';
import { type Params, prepared, prepareJsonRows } from '../../db/prepared.ts';
import { buildBlockerDelete, buildBlockerUpsert, packBlockers } from '../blockers/store.ts';
import { buildFocusDelete, buildFocusUpsert, packFocusItems } from '../focus/store.ts';
import { buildRemindersRead } from '../notifications/store.ts';
import { formatSearchVector } from '../search/vector.ts';

export interface StoredUpdate extends UpdateText {
  id: string;
  userId: string;
  teamId: string | null;
  workDate: CalendarDate;
  shared: boolean;
  blockerIds: string[];
  viaVoice: boolean;
  writtenAt: Instant;
  deviceId: string | null;
  revision: number;
  otherTexts: UpdateText[];
}

export interface NewSubmission {
  id: string;
  postedAt: Instant;
  receivedAt: Instant;
  credit: Credit;
}

export const otherTexts = sql<UpdateText[]>`updates.other_texts`.as('otherTexts');

/** What writing a person's update for a date has to take into account. */
export const findWritingState = prepareJsonRows(
  (db, p: Params<{ userId: string; date: CalendarDate }>) => {
    const update = db
      .selectFrom('updates')
      .where('user_id', '=', p.userId)
      .where('work_date', '=', p.date);
    return db
      .selectFrom('users')
      .leftJoin('teams', 'teams.id', 'users.team_id')
      .select([
        sql<boolean>`teams.shares is true`.as('teamShares'),
        epochMs(sql.ref<Date | null>('teams.sharing_changed_at')).as('sharingChangedAt'),
        jsonObjectFrom(
          update.select((eb) => [
            'id',
            'user_id as userId',
            'team_id as teamId',
            'work_date as workDate',
            'shared',
            'finished',
            'next',
            'blockers',
            'blocker_ids as blockerIds',
            'via_voice as viaVoice',
            'device_id as deviceId',
            'revision',
            epochMs(eb.ref('written_at')).as('writtenAt'),
            otherTexts,
          ]),
        ).as('update'),
        jsonArrayFrom(
          db
            .selectFrom('focus_items as item')
            .innerJoin('updates', 'updates.id', 'item.update_id')
            .select([
              'item.id',
              'update_id as updateId',
              'work_date as madeOn',
              'position',
              'text',
              'for_date as forDate',
              'state',
              'settled_on as settledOn',
              'carried_from_id as carriedFromId',
              'times_carried as timesCarried',
            ])
            .where('item.user_id', '=', p.userId)
            .where((eb) => eb('settled_on', 'is', null).or('settled_on', '>=', p.date))
            .where((eb) =>
              eb('settled_on', 'is', null)
                .or('settled_on', '=', p.date)
                .or('work_date', '=', p.date),
            )
            .orderBy('work_date')
            .orderBy('position'),
        ).as('focusItems'),
        jsonArrayFrom(
          db
            .selectFrom('blockers')
            .select([
              'id',
              'text',
              'update_id as updateId',
              sql<boolean>`status = 'open'`.as('open'),
            ])
            .where((eb) =>
              eb.or([
                eb('user_id', '=', p.userId).and('resolved_at', 'is', null),
                eb('id', '=', sql<string>`any(${update.select('blocker_ids')}::uuid[])`),
              ]),
            ),
        ).as('blockerRecords'),
      ])
      .where('users.id', '=', p.userId);
  },
);
export type WritingState = Awaited<ReturnType<typeof findWritingState>>[number];

const REWRITTEN = [
  'finished',
  'next',
  'blockers',
  'blocker_ids',
  'via_voice',
  'written_at',
  'device_id',
  'revision',
  'other_texts',
  'search_vector',
] as const;
const UPDATE = ['id', 'user_id', 'team_id', 'work_date', 'shared', ...REWRITTEN] as const;
const SUBMISSION = ['id', 'user_id', 'work_date', 'posted_at', 'received_at', 'credit'] as const;

interface WriteUpdateArgs {
  userId: string;
  workDate: CalendarDate;
  updates: string;
  submissions: string;
  focusItems: string;
  removedFocusIds: string[];
  blockers: string;
  withdrawnBlockerIds: string[];
}

const writeUpdate = prepared((db, p: Params<WriteUpdateArgs>) =>
  db
    .with('saved_focus', () => buildFocusUpsert(db, p.focusItems))
    .with('removed_focus', () => buildFocusDelete(db, p.removedFocusIds))
    .with('saved_blockers', () => buildBlockerUpsert(db, p.blockers))
    .with('withdrawn_blockers', () => buildBlockerDelete(db, p.withdrawnBlockerIds))
    .with('read_reminders', () => buildRemindersRead(db, p))
    .with('submitted', (query) =>
      query
        .insertInto('submissions')
        .columns(SUBMISSION)
        .expression(db.selectFrom(unpackRows('submissions', p.submissions)).select(SUBMISSION)),
    )
    .insertInto('updates')
    .columns(UPDATE)
    .expression(db.selectFrom(unpackRows('updates', p.updates)).select(UPDATE))
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'work_date']).doUpdateSet(fromExcluded(REWRITTEN)),
    ),
);

interface RelatedRows {
  submissions: NewSubmission[];
  focusPlan: ReturnType<typeof planFocus>;
  blockerPlan: BlockerPlan;
}

/** Saves the update and its related rows in one statement. */
export async function saveUpdate(
  db: Db,
  update: StoredUpdate,
  { submissions, focusPlan, blockerPlan }: RelatedRows,
): Promise<void> {
  const row = {
    user_id: update.userId,
    work_date: update.workDate,
    id: update.id,
    team_id: update.teamId,
    shared: update.shared,
    finished: update.finished,
    next: update.next,
    blockers: update.blockers,
    blocker_ids: update.blockerIds,
    via_voice: update.viaVoice,
    written_at: isoOf(update.writtenAt),
    device_id: update.deviceId,
    revision: update.revision,
    other_texts: update.otherTexts,
    search_vector: formatSearchVector(update),
  };
  const submissionRows = submissions.map(({ id, postedAt, receivedAt, credit }) => ({
    user_id: update.userId,
    work_date: update.workDate,
    id,
    credit,
    posted_at: isoOf(postedAt),
    received_at: isoOf(receivedAt),
  }));
  await writeUpdate(db, {
    userId: update.userId,
    workDate: update.workDate,
    updates: packRows('updates', [row]),
    submissions: packRows('submissions', submissionRows),
    focusItems: packFocusItems(update.userId, focusPlan.save),
    removedFocusIds: focusPlan.remove,
    blockers: packBlockers(update, blockerPlan.save),
    withdrawnBlockerIds: blockerPlan.withdraw,
  });
}

export async function saveReading(db: Db, id: string, revision: number, now: Date): Promise<void> {
  await db
    .updateTable('updates')
    .set({ read_revision: sql`greatest(read_revision, ${revision})`, read_by_lead_at: now })
    .where('id', '=', id)
    .execute();
}

export interface UserDay {
  userId: string;
  date: CalendarDate;
}

export async function saveFullCredit(db: Db, days: UserDay[]): Promise<void> {
  const rows = days.map(({ userId, date }) => ({ user_id: userId, work_date: date }));
  await db
    .updateTable('submissions')
    .from(unpackRows('submissions', packRows('submissions', rows)))
    .set({ credit: 'full' })
    .whereRef('submissions.user_id', '=', 'given.user_id')
    .whereRef('submissions.work_date', '=', 'given.work_date')
    .execute();
}
