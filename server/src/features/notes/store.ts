import type { NoteContent } from '@standup/domain/note-edit';
import type { Instant } from '@standup/domain/time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { epochMs, fromExcluded } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { CHANGE_PAGE_SIZE, hasNextColumn, selectNextChangeNumber } from '../offline/change-feed.ts';

export interface StoredNote extends NoteContent {
  id: string;
  userId: string;
  version: number;
  originalId: string | null;
  changeNumber: number;
}

/** A page ends with the note that reaches this size, so that it loads on a slow connection. */
const CHANGE_PAGE_BYTES = 256 * 1024;

function selectNoteMetadata(db: Db) {
  return db
    .selectFrom('notes')
    .select(({ ref }) => [
      'id',
      'user_id as userId',
      'version',
      'branch_id as branchId',
      'original_id as originalId',
      'change_number as changeNumber',
      epochMs(ref('edited_at')).as('editedAt'),
    ]);
}

export function findNote(db: Db, id: string): Promise<StoredNote | undefined> {
  return selectNoteMetadata(db).select('body').where('id', '=', id).executeTakeFirst();
}

export function findNoteMetadata(db: Db, userId: string) {
  return selectNoteMetadata(db)
    .where('user_id', '=', userId)
    .where('body', 'is not', null)
    .orderBy('edited_at', 'desc')
    .orderBy('change_number', 'desc')
    .execute();
}

export function findConflictedCopy(db: Db, originalId: string, branchId: string) {
  return selectNoteMetadata(db)
    .where('original_id', '=', originalId)
    .where('branch_id', '=', branchId)
    .where('body', 'is not', null)
    .executeTakeFirst();
}

export const findChangedNotes = prepared(
  (db, params: Params<{ userId: string; since: number }>) => {
    const precedingBytes = sql<number>`coalesce(sum(octet_length(body)) over (
      order by change_number rows between unbounded preceding and 1 preceding), 0)`;
    const changedNotes = selectNoteMetadata(db)
      .select(['body', hasNextColumn, precedingBytes.as('precedingBytes')])
      .where('user_id', '=', params.userId)
      .where('change_number', '>', params.since)
      .orderBy('change_number')
      .limit(CHANGE_PAGE_SIZE);
    return db
      .selectFrom(changedNotes.as('changed'))
      .select(['id', 'version', 'branchId', 'originalId', 'editedAt', 'body'])
      .select(['changeNumber', 'hasNext'])
      .where('precedingBytes', '<', CHANGE_PAGE_BYTES)
      .orderBy('changeNumber');
  },
);

/** Returns undefined if `note.id` belongs to another user. */
export async function upsertNote(
  db: Db,
  note: Omit<StoredNote, 'changeNumber'>,
  now: Instant,
): Promise<StoredNote | undefined> {
  const row = await db
    .insertInto('notes')
    .values({
      id: note.id,
      user_id: note.userId,
      body: note.body,
      version: note.version,
      edited_at: new Date(note.editedAt),
      branch_id: note.branchId,
      original_id: note.originalId,
      change_number: selectNextChangeNumber('notes', note.userId, now),
    })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(fromExcluded(['body', 'version', 'edited_at', 'branch_id', 'change_number']))
        .where('notes.user_id', '=', note.userId),
    )
    .returning('change_number as changeNumber')
    .executeTakeFirst();
  return row && { ...note, ...row };
}
