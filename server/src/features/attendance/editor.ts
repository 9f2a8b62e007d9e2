import type { AttendanceEditor, EditRestriction } from '@standup/domain/attendance-permissions';
import type { Role } from '@standup/domain/vocabulary';
import type { ActorScope } from '../../http/context.ts';
import { Refusal } from '../../refusal.ts';
import { hasOtherAdmin } from './editor-store.ts';

const REFUSALS: Record<EditRestriction, [status: number, code: string, message: string]> = {
  own_day: [403, 'OWN_DAY', 'Ask your lead or an admin to make this change to your attendance'],
  other_team: [403, 'OTHER_TEAM', 'Some of these days belong to another team. Ask an admin.'],
  locked: [409, 'DATE_LOCKED', 'Attendance is locked for this date. An admin can unlock it.'],
};

/** `user` belongs to the actor's organisation. */
export async function isSoleAdmin(
  { db, actor }: ActorScope,
  user: { id: string; role: Role },
): Promise<boolean> {
  return user.role === 'admin' && !(await hasOtherAdmin(db, { id: user.id, orgId: actor.orgId }));
}

export async function loadEditor(scope: ActorScope): Promise<AttendanceEditor> {
  return { ...scope.actor, isSoleAdmin: await isSoleAdmin(scope, scope.actor) };
}

export function assertUnrestricted(restriction: EditRestriction | null): void {
  if (restriction) throw new Refusal(...REFUSALS[restriction]);
}
