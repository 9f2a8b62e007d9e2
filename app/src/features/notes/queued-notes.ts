import type { Note } from '@standup/contract/notes';
import { compareLatestFirst } from '../../data/compare-instants.ts';
import { isWriteOf, type WaitingWrite } from '../../data/queued-write.ts';
import { deleteNote, type NoteDraft, saveNote } from './writes.ts';

export interface LocalNote extends Omit<Note, 'version'> {
  /** Null until the server has the note. */
  version: number | null;
  /** The input of the note's last write in the outbox. */
  queuedDraft?: NoteDraft;
  /** Why that write, or one that blocks it, failed. */
  failureMessage?: string;
}

/**
 * The server replaces a conflicted copy's text with the next write on its branch. While that write
 * is queued, an edit of the copy would conflict with the device's own newer text.
 */
function omitOutdatedCopies(notes: Note[], writes: WaitingWrite[]): Note[] {
  const drafts = writes.flatMap((write) =>
    isWriteOf(saveNote, write) || isWriteOf(deleteNote, write) ? [write.input] : [],
  );
  return notes.filter(
    (note) => !drafts.some(({ id, branchId }) => branchId === note.branchId && id !== note.id),
  );
}

/** The notes as they will be once the server has accepted `writes`, the latest edit first. */
export function applyQueuedNoteWrites(confirmed: Note[], writes: WaitingWrite[]): LocalNote[] {
  const notes = omitOutdatedCopies(confirmed, writes);
  const notesById = new Map<string, LocalNote>(notes.map((note) => [note.id, note]));
  for (const write of writes) {
    if (isWriteOf(deleteNote, write)) notesById.delete(write.input.id);
    if (isWriteOf(saveNote, write)) {
      const { id, body, editedAt, branchId } = write.input;
      const previous = notesById.get(id);
      notesById.set(id, {
        id,
        body,
        editedAt,
        branchId,
        version: previous?.version ?? null,
        isConflictedCopy: previous?.isConflictedCopy ?? false,
        queuedDraft: write.input,
        failureMessage: write.failure?.message ?? previous?.failureMessage,
      });
    }
  }
  return [...notesById.values()].sort((first, second) =>
    compareLatestFirst(first.editedAt, second.editedAt),
  );
}

/** Text typed on top of a queued write continues its branch. Any other text starts a new one. */
export function getBranch(note: LocalNote | undefined, createId: () => string) {
  const { baseVersion, branchId } = note?.queuedDraft ?? {
    baseVersion: note?.version ?? null,
    branchId: createId(),
  };
  return { baseVersion, branchId };
}
