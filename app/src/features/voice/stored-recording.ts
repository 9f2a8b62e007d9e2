import type { Session } from '../../data/session.ts';

const RECORDING_KEY = 'recording';

/**
 * The account's untranscribed recording, in base64. It is in the account's storage, so signing out
 * deletes it with the drafts.
 */
export function getRecordingStore({ shelf }: Pick<Session, 'shelf'>) {
  const storage = shelf.within<string>('voice');
  return {
    load: () => storage.get(RECORDING_KEY),
    save: (audioBase64: string) => storage.set(RECORDING_KEY, audioBase64),
    remove: () => storage.remove(RECORDING_KEY),
  };
}
