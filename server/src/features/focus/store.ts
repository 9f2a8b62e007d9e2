import type { CalendarDate } from '@standup/domain/calendar-date';
import type { FocusRecord } from '@standup/domain/focus-plan';
import type { Expression } from 'kysely';
import type { Db } from '../../db/database.ts';
import { anyOf, fromExcluded, packRows, unpackRows } from '../../db/expressions.ts';

const CHANGING = [
  'position',
  'text',
  'state',
  'settled_on',
  'carried_from_id',
  'times_carried',
] as const;
const COLUMNS = ['id', 'user_id', 'update_id', 'for_date', ...CHANGING] as const;

/** `rows` is the result of `packFocusItems`. */
export function buildFocusUpsert(db: Db, rows: Expression<string>) {
  return db
    .insertInto('focus_items')
    .columns(COLUMNS)
    .expression(db.selectFrom(unpackRows('focus_items', rows)).select(COLUMNS))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fromExcluded(CHANGING)));
}

export function buildFocusDelete(db: Db, ids: Expression<string[]>) {
  return db.deleteFrom('focus_items').where('id', '=', anyOf(ids));
}

export function packFocusItems(userId: string, items: FocusRecord[]): string {
  const rows = items.map((item) => ({
    id: item.id,
    user_id: userId,
    update_id: item.updateId,
    for_date: item.forDate,
    position: item.position,
    text: item.text,
    state: item.state,
    settled_on: item.settledOn,
    carried_from_id: item.carriedFromId,
    times_carried: item.timesCarried,
  }));
  return packRows('focus_items', rows);
}

export function findOwnItem(db: Db, userId: string, id: string) {
  return db
    .selectFrom('focus_items')
    .select('state')
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirst();
}

export async function saveTick(db: Db, id: string, doneOn: CalendarDate | null): Promise<void> {
  await db
    .updateTable('focus_items')
    .set({ state: doneOn ? 'done' : 'open', settled_on: doneOn })
    .where('id', '=', id)
    .execute();
}

export function findOpenItemsFrom(db: Db, userId: string, fromDate: CalendarDate) {
  return db
    .selectFrom('focus_items as item')
    .innerJoin('updates', 'updates.id', 'item.update_id')
    .select(['item.id', 'item.for_date as forDate', 'updates.work_date as originDate'])
    .where('item.user_id', '=', userId)
    .where('item.settled_on', 'is', null)
    .where('item.for_date', '>=', fromDate)
    .execute();
}

export async function saveItemDates(
  db: Db,
  items: { id: string; forDate: CalendarDate }[],
): Promise<void> {
  const rows = items.map(({ id, forDate }) => ({ id, for_date: forDate }));
  await db
    .updateTable('focus_items')
    .from(unpackRows('focus_items', packRows('focus_items', rows)))
    .set((eb) => ({ for_date: eb.ref('given.for_date') }))
    .whereRef('focus_items.id', '=', 'given.id')
    .execute();
}
