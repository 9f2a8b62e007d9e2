import { searchKey } from '@standup/domain/search-key';

interface NoteText {
  body: string;
}

const PREVIEW_LENGTH = 160;
const CONTEXT_BEFORE_MATCH = 16;

// A note object is replaced when its text changes, so each text is normalised once.
const searchKeysByNote = new WeakMap<NoteText, string>();

function getNoteSearchKey(note: NoteText): string {
  const key = searchKeysByNote.get(note) ?? searchKey(note.body);
  searchKeysByNote.set(note, key);
  return key;
}

function getSearchTerms(search: string): string[] {
  return searchKey(search).match(/\S+/g) ?? [];
}

/** The notes that contain every word of `search`, ignoring letter case and accents. */
export function filterNotes<Note extends NoteText>(notes: Note[], search: string): Note[] {
  const terms = getSearchTerms(search);
  return notes.filter((note) => terms.every((term) => getNoteSearchKey(note).includes(term)));
}

/** `title` is the first line. `preview` is the text after it, from the first match of `search`. */
export function summariseNote({ body }: NoteText, search: string) {
  const text = body.trimStart();
  const [firstLine = ''] = text.split('\n', 1);
  const remainder = text.slice(firstLine.length).trimStart();

  const [term] = getSearchTerms(search);
  const matchIndex = term ? searchKey(remainder).indexOf(term) : 0;
  const start = Math.max(0, matchIndex - CONTEXT_BEFORE_MATCH);
  const excerpt = remainder.slice(start, start + PREVIEW_LENGTH).replace(/\s+/g, ' ');
  return {
    title: firstLine.slice(0, PREVIEW_LENGTH).trim(),
    preview: (start > 0 ? '…' : '') + excerpt.trim(),
  };
}
