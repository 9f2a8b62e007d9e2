import { hash } from 'node:crypto';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { generatePuzzle, type Shuffle } from '@standup/domain/puzzle-generator';

/** Sorts by a hash of `seed` and a counter, so every server process gets the same orders. */
function createSeededShuffle(seed: string): Shuffle {
  let counter = 0;
  return (items) =>
    items
      .map((item) => ({ item, sortKey: hash('sha256', `${seed}/${counter++}`) }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ item }) => item);
}

/** The puzzle is a function of its arguments, so it is never stored. */
export function generateDailyPuzzle(orgId: string, date: CalendarDate) {
  return generatePuzzle(createSeededShuffle(`${orgId}/${date}`));
}
