import type { FocusMark } from '@standup/contract/focus';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { UpdateText } from '@standup/domain/update-text';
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
}

export const draftsOf = ({ shelf }: Pick<Session, 'shelf'>) => shelf.within<Draft>('drafts');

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
