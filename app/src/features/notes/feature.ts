import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';
import { deleteNote, saveNote } from './writes.ts';

declare global {
  interface ScreenParams {
    /** `note` is the id of the note in the editor. An unknown id starts a new note. */
    Notes: { note?: string } | undefined;
  }
}

export const notes: Feature = {
  screens: [
    {
      name: 'Notes',
      path: 'notes',
      place: 'more',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).NotesScreen),
    },
  ],
  writes: [saveNote, deleteNote],
};
