import { LIMITS } from '@standup/domain/limits';
import * as v from 'valibot';
import { changeQuery, createChangePageSchema, recordVersion } from './changes.ts';
import { byId, id, noInput, queuedWrite, createUntrimmedTextSchema } from './fields.ts';
import { instant, listOf, uuid } from './replies.ts';
import { route } from './route.ts';

const noteBody = createUntrimmedTextSchema(LIMITS.note);

const noteMetadata = v.object({
  id: uuid,
  version: v.number(),
  editedAt: instant,
  isConflictedCopy: v.boolean(),
  /** That of the write whose text the note has. */
  branchId: v.nullable(uuid),
});
export type NoteMetadata = v.InferOutput<typeof noteMetadata>;

const note = v.object({ ...noteMetadata.entries, body: v.string() });
export type Note = v.InferOutput<typeof note>;

const noteTarget = v.object({
  id,
  /** The version that the text was typed on top of. Null for a new note. */
  baseVersion: v.nullish(recordVersion, null),
  /** Writes that share a `branchId` never conflict with each other, whatever their `baseVersion`. */
  branchId: v.nullish(id, null),
  ...queuedWrite,
});
export type NoteTarget = v.InferOutput<typeof noteTarget>;

const noteWriteResult = v.object({
  /** The `baseVersion` for the next write of this text. It does not advance if the write lost. */
  version: v.number(),
  /** The note that now has the written text: this one, or its conflicted copy if the write lost. */
  savedAs: noteMetadata,
  changeNumber: v.number(),
  hasConflict: v.boolean(),
});
export type NoteWriteResult = v.InferOutput<typeof noteWriteResult>;

export const notes = {
  list: route('GET', '/api/notes', "One's own notes without their text, the latest edit first")
    .input(noInput)
    .output(listOf(noteMetadata)),
  changes: route('GET', '/api/notes/changes', "One's own notes that changed after a cursor")
    .input(changeQuery)
    .output(createChangePageSchema(note)),
  get: route('GET', '/api/notes/{id}', 'A note').input(byId).output(note),
  save: route('PUT', '/api/notes/{id}', 'Create or change a note')
    .input(v.object({ ...noteTarget.entries, body: noteBody }))
    .output(noteWriteResult),
  delete: route('DELETE', '/api/notes/{id}', 'Delete a note')
    .input(noteTarget)
    .output(noteWriteResult),
};
