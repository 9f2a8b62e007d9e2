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

/** The notes as they will be once the server has accepted `writes`, the latest edit first. */
export function applyQueuedNoteWrites(confirmed: Note[], writes: WaitingWrite[]): LocalNote[] {
  const notesById = new Map<string, LocalNote>(confirmed.map((note) => [note.id, note]));
  for (const write of writes) {
    if (isWriteOf(deleteNote, write)) notesById.delete(write.input.id);
    if (isWriteOf(saveNote, write)) {
      const { id, body, editedAt } = write.input;
      const previous = notesById.get(id);
      notesById.set(id, {
        id,
        body,
        editedAt,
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
