import type { CalendarDate } from '@standup/domain/calendar-date';
import { isSameText, textOf, type UpdateText } from '@standup/domain/update-text';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSession } from '../../data/session.ts';
import { draftsOf, type Writing } from './drafts.ts';

interface Options {
  workDate: CalendarDate;
  /** The date of the draft that the form was filled from, if any. */
  restoredFrom: CalendarDate | undefined;
  /** The form's text without a draft. No draft is stored while `values` equals it. */
  baseText: UpdateText;
  values: Writing;
}

/** Stores `values` on the device on every change. */
export function useSavedDraft({ workDate, restoredFrom, baseText, values }: Options) {
  const drafts = draftsOf(useSession());
  // The date that the draft is stored under. It is behind `workDate` until the next change.
  const storedDate = useRef(restoredFrom);
  const [state, setState] = useState<{ saved: boolean; error?: unknown }>({
    saved: restoredFrom !== undefined,
  });
  const initialValues = useRef(values);

  async function discardDraft() {
    await drafts.remove(workDate);
    if (storedDate.current) await drafts.remove(storedDate.current);
  }

  const storeDraft = useEffectEvent(async () => {
    const { focus, viaVoice } = values;
    const draft = { ...textOf(values), focus, viaVoice, workDate, baseText: textOf(baseText) };
    const hasChanges = !isSameText(values, baseText) || focus.length > 0;
    const previousDate = storedDate.current;
    await (hasChanges ? drafts.set(workDate, draft) : discardDraft());
    storedDate.current = workDate;
    if (previousDate && previousDate !== workDate) await drafts.remove(previousDate);
    setState({ saved: hasChanges });
  });

  useEffect(() => {
    if (values !== initialValues.current)
      storeDraft().catch((error: unknown) => setState({ saved: false, error }));
  }, [values]);

  return { ...state, discardDraft };
}
