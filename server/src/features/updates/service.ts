import type { Update } from '@standup/contract/updates';
import { leads, mayReadUpdate } from '@standup/domain/permissions';
import type { ActorScope } from '../../http/context.ts';
import { notFound, reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { loadSchedules } from '../schedules/service.ts';
import { findUpdateDetail, type UpdateDetail } from './detail-store.ts';
import { presentUpdate } from './present.ts';
import { saveFullCredit, saveReading, type UserDay } from './store.ts';

export async function readableUpdate({ db, actor }: ActorScope, id: string): Promise<UpdateDetail> {
  const [update] = await findUpdateDetail(db, { id });
  return reachable(update, (found) => mayReadUpdate(actor, found));
}

export async function getUpdate(scope: ActorScope, id: string): Promise<Update> {
  const update = await readableUpdate(scope, id);
  const [author] = await loadSchedules(scope, [update.userId], {
    from: update.workDate,
    to: update.workDate,
  });
  return presentUpdate(scope, update, reachable(author));
}

export async function markRead(
  scope: ActorScope,
  id: string,
  revisionSeen = Infinity,
): Promise<Update> {
  const update = await readableUpdate(scope, id);
  if (!leads(scope.actor, update.teamId)) throw notFound();
  await saveReading(
    scope.db,
    update.id,
    Math.min(revisionSeen, update.revision),
    new Date(scope.now),
  );
  return getUpdate(scope, id);
}

/** Counts the submissions of `days` at their device time. The caller locks the users and settles the days. */
export function grantFullCredit({ db }: Scope, days: UserDay[]): Promise<void> {
  return saveFullCredit(db, days);
}
