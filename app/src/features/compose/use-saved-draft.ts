import type { CalendarDate } from '@standup/domain/calendar-date';
import { isSameText, textOf } from '@standup/domain/update-text';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSession } from '../../data/session.ts';
import { draftsOf, type Writing } from './drafts.ts';

interface Options {
  workDate: CalendarDate;
  /** The date of the draft that the form was filled from, if any. */
  restoredFrom: CalendarDate | undefined;
  /** What the form would hold with no draft. The same again is not worth keeping. */
  blank: Writing;
  writing: Writing;
}

/** Keeps every change on the device as it is made. */
export function useSavedDraft({ workDate, restoredFrom, blank, writing }: Options) {
  const drafts = draftsOf(useSession());
  const [state, setState] = useState<{ saved: boolean; error?: unknown }>({
    saved: restoredFrom !== undefined,
  });
  const opened = useRef(writing);

  async function discard() {
    await drafts.remove(workDate);
    if (restoredFrom) await drafts.remove(restoredFrom);
  }

  const keep = useEffectEvent(async () => {
    const { focus, viaVoice } = writing;
    const saved = !isSameText(writing, blank) || focus.length > 0;
    await (saved
      ? drafts.set(workDate, { ...textOf(writing), focus, viaVoice, workDate })
      : discard());
    if (restoredFrom && restoredFrom !== workDate) await drafts.remove(restoredFrom);
    setState({ saved });
  });

  useEffect(() => {
    if (writing !== opened.current)
      keep().catch((error: unknown) => setState({ saved: false, error }));
  }, [writing]);

  return { ...state, discard };
}
