import { lineKey, linesOf } from './lines.ts';
import type { FocusState } from './vocabulary.ts';

interface Mark {
  id: string;
  state: FocusState;
}

/**
 * Adds a carry for each open, unmarked item that is typed again under `next`. Without it, the line
 * would become a second open item with the same text.
 */
export function addImpliedCarries(
  items: (Mark & { text: string })[],
  { focus: marks, next }: { focus: Mark[]; next: string },
): Mark[] {
  const nextKeys = linesOf(next).map(lineKey);
  const repeatedItems = items
    .filter(({ id, state }) => state === 'open' && !marks.some((mark) => mark.id === id))
    .filter(({ text }) => nextKeys.includes(lineKey(text)));
  return [...marks, ...repeatedItems.map(({ id }): Mark => ({ id, state: 'carried' }))];
}
