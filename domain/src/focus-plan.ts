import type { CalendarDate } from './calendar-date.ts';
import { lineKey, linesOf } from './lines.ts';
import { reconcileLines } from './reconcile-lines.ts';
import type { FocusState } from './vocabulary.ts';

export interface FocusRecord {
  id: string;
  /** The update that made it, and that update's work date. */
  updateId: string;
  madeOn: CalendarDate;
  position: number;
  text: string;
  forDate: CalendarDate;
  state: FocusState;
  settledOn: CalendarDate | null;
  carriedFromId: string | null;
  timesCarried: number;
}

export interface FocusSource {
  updateId: string;
  workDate: CalendarDate;
  /** Where its lines and carried items land: the next working day. */
  forDate: CalendarDate;
  next: string;
  marks: { id: string; state: FocusState }[];
}

/**
 * What posting or editing an update does to a person's focus items. `items` holds their open ones,
 * those dealt with on the update's date, and those that the update made.
 */
export function planFocus(
  items: FocusRecord[],
  { updateId, workDate, forDate, next, marks }: FocusSource,
  newId: () => string,
): { save: FocusRecord[]; remove: string[] } {
  const create = (text: string): FocusRecord => ({
    id: newId(),
    updateId,
    madeOn: workDate,
    position: 0,
    text,
    forDate,
    state: 'open',
    settledOn: null,
    carriedFromId: null,
    timesCarried: 0,
  });

  const wanted = new Map(marks.map(({ id, state }) => [id, state]));
  const earlier = items
    .filter((item) => item.madeOn < workDate)
    .map((item) => {
      const state = wanted.get(item.id) ?? item.state;
      return { ...item, state, settledOn: state === 'open' ? null : workDate };
    });
  const own = items.filter((item) => item.updateId === updateId);
  const ownByKey = new Map(own.map((item) => [lineKey(item.text), item]));

  const copies = new Map<string, FocusRecord>();
  for (const item of earlier.filter(({ state }) => state === 'carried')) {
    const key = lineKey(item.text);
    const copy = copies.get(key) ?? ownByKey.get(key) ?? create(item.text);
    copies.set(key, {
      ...copy,
      carriedFromId: item.id,
      timesCarried: Math.max(copy.timesCarried, item.timesCarried + 1),
    });
  }

  const { lines, removed } = reconcileLines(
    own
      .filter((item) => !copies.has(lineKey(item.text)))
      .map((item) => ({ item, text: item.text, open: item.state === 'open' })),
    linesOf(next).filter((line) => !copies.has(lineKey(line))),
  );
  const typed = lines.map(({ text, record }) => ({
    ...(record?.item ?? create(text)),
    text,
    carriedFromId: null,
    timesCarried: 0,
  }));

  return {
    save: [
      ...earlier.filter((item) => wanted.has(item.id)),
      ...[...copies.values(), ...typed].map((item, position) => ({ ...item, position })),
    ],
    remove: removed.filter(({ open }) => open).map(({ item }) => item.id),
  };
}
