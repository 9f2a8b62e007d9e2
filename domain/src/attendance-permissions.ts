import { administers, leads, type Owned, type Viewer } from './permissions.ts';

export interface AttendanceEditor extends Viewer {
  /** The organisation has no other active admin who could make the change instead. */
  isSoleAdmin: boolean;
}

/** One user's date, with the team that it is recorded with. */
export interface EditedDay extends Owned {
  orgId: string;
  locked: boolean;
}

export type EditRestriction = 'own_day' | 'other_team' | 'locked';

/** Why `editor` cannot correct `day` or accept its device time, or null if they can. */
export function getEditRestriction(
  editor: AttendanceEditor,
  day: EditedDay,
): EditRestriction | null {
  if (editor.id === day.userId && !editor.isSoleAdmin) return 'own_day';
  if (!leads(editor, day.teamId) && !administers(editor, day.orgId)) return 'other_team';
  return day.locked ? 'locked' : null;
}

/** The same for leave, which users also enter and cancel for their own open dates. */
export function getLeaveRestriction(
  editor: AttendanceEditor,
  day: EditedDay & { closed: boolean },
): EditRestriction | null {
  const isOwnOpenDay = editor.id === day.userId && !day.closed && !day.locked;
  return isOwnOpenDay ? null : getEditRestriction(editor, day);
}
