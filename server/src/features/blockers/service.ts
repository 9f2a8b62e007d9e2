import type { BlockerPlan } from '@standup/domain/blocker-plan';
import { ownsOrLeads } from '@standup/domain/permissions';
import type { Instant } from '@standup/domain/time';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import { findHolder, saveBlockers, saveResolution } from './store.ts';

export function reviseBlockers(
  { db, actor }: ActorScope,
  updateId: string,
  raisedAt: Instant,
  plan: BlockerPlan,
): Promise<void> {
  return saveBlockers(db, { userId: actor.id, updateId, raisedAt: new Date(raisedAt) }, plan);
}

export async function setBlockerStatus(
  { db, actor, now }: ActorScope,
  id: string,
  status: 'open' | 'resolved',
): Promise<void> {
  reachable(await findHolder(db, id), (holder) => ownsOrLeads(actor, holder));
  await saveResolution(db, id, status === 'resolved' ? new Date(now) : null);
}
