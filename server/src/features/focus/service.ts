import { randomUUID } from 'node:crypto';
import { type FocusRecord, type FocusSource, planFocus } from '@standup/domain/focus-plan';
import type { ActorScope } from '../../http/context.ts';
import { reachable, Refusal } from '../../refusal.ts';
import { workDayOf } from '../schedules/service.ts';
import { findOwnItem, saveFocusItems, saveTick } from './store.ts';

export function reviseFocus(
  { db, actor }: ActorScope,
  items: FocusRecord[],
  source: FocusSource,
): Promise<void> {
  const { save, remove } = planFocus(items, source, randomUUID);
  return saveFocusItems(db, actor.id, save, remove);
}

export async function tickFocusItem(
  scope: ActorScope,
  { id, state, queuedMs }: { id: string; state: 'open' | 'done'; queuedMs: number },
): Promise<void> {
  const { db, actor, now } = scope;
  const item = reachable(await findOwnItem(db, actor.id, id));
  if (item.state === state) return;
  if (item.state === 'carried')
    throw new Refusal(409, 'ALREADY_CARRIED', 'This item was carried over. Tick its copy instead.');
  const day = await workDayOf(scope, actor.id, now - queuedMs);
  await saveTick(db, id, state === 'done' ? day.date : null);
}
