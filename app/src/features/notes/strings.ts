import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('notes', {
  title: 'Notes',
  search: 'Search notes',
  newNote: 'New note',
  none: 'No notes',
  noMatches: 'No note matches your search',
  choose: 'Choose a note, or start a new one',
  note: 'Note',
  emptyNote: 'Empty note',
  body: 'Note text',
  placeholder: 'Start typing. Only you can read your notes.',
  saving: 'Saving',
  saved: 'Saved',
  waiting: 'Waiting to send',
  notSaved: 'Not saved',
  retry: 'Retry',
  conflictedCopy: 'Conflicted copy',
  conflictedCopyHelp:
    'Conflicted copy: this note was changed or deleted on another device at the same time, so this text was kept separately.',
  changedElsewhere:
    'This note was changed on another device. If you keep typing, both versions are kept.',
  showLatest: 'Show latest',
  delete: 'Delete note',
  deleted: 'Note deleted',
  undo: 'Undo',
});
