import { randomUUID } from 'node:crypto';
import type { ChangePage } from '@standup/contract/changes';
import type { Note, NoteMetadata, NoteTarget, NoteWriteResult } from '@standup/contract/notes';
import { type NoteContent, type NoteWrite, resolveNoteWrite } from '@standup/domain/note-edit';
import { isoOf } from '@standup/domain/time';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import { createChangePage } from '../offline/change-feed.ts';
import { once } from '../replays/service.ts';
import {
  findChangedNotes,
  findConflictedCopy,
  findNote,
  findNoteMetadata,
  type StoredNote,
  upsertNote,
} from './store.ts';

/** The row that a write goes to. Version 0 stands for a row that does not exist yet. */
type NoteRow = Pick<StoredNote, 'id' | 'version' | 'originalId'>;

function presentMetadata(note: NoteRow & Omit<NoteContent, 'body'>): NoteMetadata {
  const { id, version, originalId, editedAt, branchId } = note;
  return {
    id,
    version,
    branchId,
    editedAt: isoOf(editedAt),
    isConflictedCopy: originalId !== null,
  };
}

function presentResult(saved: StoredNote, { hasConflict = false } = {}): NoteWriteResult {
  const { version, changeNumber } = saved;
  return { version, savedAs: presentMetadata(saved), changeNumber, hasConflict };
}

function requireOwnNote({ actor }: ActorScope, note: StoredNote | undefined): StoredNote {
  return reachable(note, ({ userId }) => userId === actor.id);
}

async function storeContent(
  { db, actor, now }: ActorScope,
  { id, version, originalId }: NoteRow,
  { body, editedAt, branchId }: NoteContent,
): Promise<StoredNote> {
  const note = { id, originalId, userId: actor.id, version: version + 1, body, editedAt, branchId };
  return reachable(await upsertNote(db, note, now));
}

/** A branch that already has a conflicted copy reuses it, since `write` continues its text. */
async function getCopyRow({ db }: ActorScope, note: NoteRow, write: NoteWrite): Promise<NoteRow> {
  const copy = write.branchId ? await findConflictedCopy(db, note.id, write.branchId) : undefined;
  return copy ?? { id: randomUUID(), version: 0, originalId: note.id };
}

async function applyWrite(
  scope: ActorScope,
  note: StoredNote,
  write: NoteWrite,
): Promise<NoteWriteResult> {
  switch (resolveNoteWrite(note, write)) {
    case 'ignore':
      return presentResult(note);
    case 'overwrite': {
      const editedAt = Math.max(write.editedAt, note.editedAt);
      return presentResult(await storeContent(scope, note, { ...write, editedAt }));
    }
    case 'copy_stored':
      await storeContent(scope, await getCopyRow(scope, note, write), note);
      return presentResult(await storeContent(scope, note, write), { hasConflict: true });
    case 'copy_write': {
      const copy = await storeContent(scope, await getCopyRow(scope, note, write), write);
      // With the note's own version, the caller's next write would overwrite text it has not seen.
      return { ...presentResult(copy, { hasConflict: true }), version: write.baseVersion ?? 0 };
    }
  }
}

export async function listNotes({ db, actor }: ActorScope): Promise<NoteMetadata[]> {
  return (await findNoteMetadata(db, actor.id)).map(presentMetadata);
}

export async function listNoteChanges(
  { db, actor }: ActorScope,
  since: number,
): Promise<ChangePage<Note>> {
  const rows = await findChangedNotes(db, { userId: actor.id, since });
  return createChangePage(rows, since, (row) => ({
    id: row.id,
    changeNumber: row.changeNumber,
    record: row.body === null ? null : { ...presentMetadata(row), body: row.body },
  }));
}

export async function getNote(scope: ActorScope, id: string): Promise<Note> {
  const note = requireOwnNote(scope, await findNote(scope.db, id));
  return { ...presentMetadata(note), body: reachable(note.body) };
}

export function saveNote(
  outerScope: ActorScope,
  input: NoteTarget & { body: string },
): Promise<NoteWriteResult> {
  return once(outerScope, { action: 'notes.save', writeId: input.writeId }, async (scope) => {
    const write = { ...input, editedAt: scope.now - input.queuedMs };
    const note = await findNote(scope.db, input.id);
    if (note) return applyWrite(scope, requireOwnNote(scope, note), write);

    const newRow = { id: input.id, version: 0, originalId: null };
    return presentResult(await storeContent(scope, newRow, write));
  });
}

/** Without `baseVersion` and `branchId`, it deletes whichever version is stored. */
export function deleteNote(outerScope: ActorScope, input: NoteTarget): Promise<NoteWriteResult> {
  return once(outerScope, { action: 'notes.delete', writeId: input.writeId }, async (scope) => {
    const note = requireOwnNote(scope, await findNote(scope.db, input.id));
    const isUnconditional = input.baseVersion === null && input.branchId === null;
    return applyWrite(scope, note, {
      body: null,
      editedAt: scope.now - input.queuedMs,
      branchId: input.branchId,
      baseVersion: isUnconditional ? note.version : input.baseVersion,
    });
  });
}
