import type { FocusMark } from '@standup/contract/focus';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { linesOf, withLines } from '@standup/domain/lines';
import { isSameText, type UpdateText } from '@standup/domain/update-text';
import type { Session } from '../../data/session.ts';

export interface Writing extends UpdateText {
  focus: FocusMark[];
  viaVoice: boolean;
}

export const EMPTY_WRITING: Writing = {
  finished: '',
  next: '',
  blockers: '',
  focus: [],
  viaVoice: false,
};

/** Stored under its work date. */
export interface Draft extends Writing {
  workDate: CalendarDate;
  /** The posted text that the draft edits. It is empty for a new update. */
  baseText: UpdateText;
}

export const draftsOf = ({ shelf }: Pick<Session, 'shelf'>) => shelf.within<Draft>('drafts');

/** If `postedText` changed after `draft` was typed, appends the draft's lines so that both survive. */
export function rebaseDraft(draft: Draft, postedText: UpdateText): Writing {
  if (isSameText(draft.baseText, postedText)) return draft;
  return {
    ...draft,
    finished: withLines(postedText.finished, linesOf(draft.finished)),
    next: withLines(postedText.next, linesOf(draft.next)),
    blockers: withLines(postedText.blockers, linesOf(draft.blockers)),
  };
}

/** The draft for `workDate`, or else the latest unsent draft of an earlier date. */
export async function findLatestDraft(
  session: Session,
  workDate: CalendarDate,
): Promise<Draft | null> {
  const drafts = (await draftsOf(session).all()).filter((draft) => draft.workDate <= workDate);
  return (
    drafts.sort((first, second) => first.workDate.localeCompare(second.workDate)).at(-1) ?? null
  );
}
