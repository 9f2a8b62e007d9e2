import { addDays } from '@standup/domain/calendar-date';
import { getFocusDate } from '@standup/domain/focus-date';
import { LOOKAHEAD_DAYS } from '@standup/domain/schedule';
import { workDayAt } from '@standup/domain/work-day';
import type { ActorScope } from '../../http/context.ts';
import { reachable, Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { datesAround, loadSchedules, workDayOf } from '../schedules/service.ts';
import { findOpenItemsFrom, findOwnItem, saveItemDates, saveTick } from './store.ts';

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

/** Moves the user's upcoming items to their next working day, after a change to their leave. */
export async function rescheduleFocusItems(scope: Scope, userId: string): Promise<void> {
  const { from, to } = datesAround(scope.now);
  const schedules = await loadSchedules(scope, [userId], { from, to: addDays(to, LOOKAHEAD_DAYS) });
  const schedule = reachable(schedules[0]);
  const today = workDayAt(schedule, scope.now).date;

  const items = await findOpenItemsFrom(scope.db, userId, today);
  const movedItems = items.map(({ id, forDate, originDate }) => ({
    id,
    forDate: getFocusDate(schedule, today, { forDate, isFromToday: originDate >= today }),
  }));
  await saveItemDates(scope.db, movedItems);
}
