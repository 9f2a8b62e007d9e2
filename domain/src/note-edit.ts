import type { Instant } from './time.ts';

export interface NoteContent {
  /** Null for a deleted note, and for the write that deletes one. */
  body: string | null;
  editedAt: Instant;
  /** Shared by a sequence of writes in which each body was typed on top of the previous one. */
  branchId: string | null;
}

export interface NoteWrite extends NoteContent {
  /** The version that the branch started from. Null for a new note. */
  baseVersion: number | null;
}

/**
 * - `overwrite`: the write replaces the note's content, which its device had seen.
 * - `ignore`: the note already has the write's body.
 * - `copy_stored`: the write replaces the note's content, which becomes a conflicted copy.
 * - `copy_write`: the note is unchanged and the write becomes a conflicted copy.
 */
export type NoteResolution = 'overwrite' | 'ignore' | 'copy_stored' | 'copy_write';

export function resolveNoteWrite(
  note: NoteContent & { version: number },
  write: NoteWrite,
): NoteResolution {
  const isSameBranch = write.branchId !== null && write.branchId === note.branchId;
  if (isSameBranch || write.baseVersion === note.version) return 'overwrite';
  if (write.body === note.body) return 'ignore';
  // A deletion wins in either order, and the text that it did not see becomes the copy.
  if (note.body === null) return 'copy_write';
  if (write.body === null) return 'copy_stored';
  return write.editedAt >= note.editedAt ? 'copy_stored' : 'copy_write';
}
