import { mayReadUpdate, type Owned } from '@standup/domain/permissions';
import type { ActorScope } from '../../http/context.ts';
import type { Scope } from '../../services.ts';
import {
  type AddressedNotice,
  findAdminIds,
  findLeadId,
  findViewers,
  insertNotifications,
  type Notice,
  type NoticeFilter,
  saveNoticesRead,
} from './store.ts';

/** For notices that the server raises by itself. */
export function deliverNotices({ db, now }: Scope, notices: AddressedNotice[]): Promise<void> {
  return insertNotifications(db, notices, new Date(now));
}

/** Tells people what the actor did. Nobody is told of their own act. */
export function notify(scope: ActorScope, userIds: string[], notice: Notice): Promise<void> {
  const actorId = scope.actor.id;
  const others = [...new Set(userIds)].filter((userId) => userId !== actorId);
  return deliverNotices(
    scope,
    others.map((userId) => ({ ...notice, userId, actorId })),
  );
}

/** Tells those of them who may still read the update. */
export async function notifyReaders(
  scope: ActorScope,
  update: Owned & { shared: boolean },
  userIds: string[],
  notice: Notice,
): Promise<void> {
  const readers = (await findViewers(scope.db, userIds)).filter((viewer) =>
    mayReadUpdate(viewer, update),
  );
  await notify(
    scope,
    readers.map(({ id }) => id),
    notice,
  );
}

/** Notifies the lead of `teamId`, or the admins if it has none or `notice` is about the lead. */
export async function notifyLead(
  scope: ActorScope,
  teamId: string | null,
  notice: Notice,
): Promise<void> {
  const leadId = teamId && (await findLeadId(scope.db, teamId));
  const userIds =
    leadId && leadId !== notice.subjectId
      ? [leadId]
      : await findAdminIds(scope.db, scope.actor.orgId);
  const recipientIds = userIds.filter((userId) => userId !== notice.subjectId);
  await notify(scope, recipientIds, notice);
}

/** For notices that the actor has dealt with without opening them. */
export function markNoticesRead({ db, actor }: ActorScope, filter: NoticeFilter): Promise<void> {
  return saveNoticesRead(db, actor.id, filter);
}
