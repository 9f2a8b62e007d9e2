import { signedIn } from '../../http/implement.ts';
import { deleteNote, getNote, listNoteChanges, listNotes, saveNote } from './service.ts';

export const notes = {
  list: signedIn.notes.list.handler(async ({ context }) => ({ items: await listNotes(context) })),
  changes: signedIn.notes.changes.handler(({ context, input }) =>
    listNoteChanges(context, input.since),
  ),
  get: signedIn.notes.get.handler(({ context, input }) => getNote(context, input.id)),
  save: signedIn.notes.save.handler(({ context, input }) => saveNote(context, input)),
  delete: signedIn.notes.delete.handler(({ context, input }) => deleteNote(context, input)),
};
