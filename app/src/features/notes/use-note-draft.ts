import { isoOf } from '@standup/domain/time';
import { useEffect, useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useDevice } from '../../device/device.ts';
import { getBranch, type LocalNote } from './queued-notes.ts';
import { type NoteDraft, saveNote } from './writes.ts';

/**
 * The editor's text. It follows `note` until the user types. From then on it is the user's own,
 * which no refetch replaces, and every change is stored in the outbox.
 */
export function useNoteDraft(id: string, note: LocalNote | undefined) {
  const { outbox, now } = useSession();
  const { newId } = useDevice();
  const [draft, setDraft] = useState<NoteDraft | null>(null);
  const [lastStore, setLastStore] = useState<{ draft?: NoteDraft; error?: unknown }>({});

  const text = draft?.body ?? note?.body ?? '';
  const isDraftStored = lastStore.draft === draft;
  const queuedDraft = note?.queuedDraft;
  const isEditedInAnotherTab = isDraftStored && queuedDraft && queuedDraft !== draft;
  if (isEditedInAnotherTab) setDraft(null);

  useEffect(() => () => void outbox.flush(), [outbox]);

  function createDraft(body: string): NoteDraft {
    return { ...(draft ?? getBranch(note, newId)), id, body, editedAt: isoOf(now()) };
  }

  function changeText(body: string) {
    const changed = createDraft(body);
    setDraft(changed);
    outbox.add(saveNote, changed).then(
      () => setLastStore({ draft: changed }),
      (error: unknown) => setLastStore({ error }),
    );
  }

  /** Sends without the debounce delay, and follows `note` again unless that would lose text. */
  function finishTyping() {
    void outbox.flush();
    if (isDraftStored) setDraft(null);
  }

  return {
    text,
    hasDraft: draft !== null,
    isStoring: draft !== null && !isDraftStored,
    isOutdated: isDraftStored && note?.body !== text,
    storageError: lastStore.error,
    createDraft,
    changeText,
    finishTyping,
  };
}
