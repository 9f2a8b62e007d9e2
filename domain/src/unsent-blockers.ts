import { listMissingLines } from './line-suggestions.ts';
import { blockerLinesOf, lineKey } from './lines.ts';

interface UpdateBlockers {
  id: string;
  blockers: string;
}

/**
 * Predicts a user's open blockers once the server has `unsentUpdates`: the `openBlockers` that no
 * edit withdraws, and the lines that will become new ones.
 */
export function applyUnsentBlockers<Blocker extends { text: string; updateId: string | null }>(
  openBlockers: Blocker[],
  postedUpdate: UpdateBlockers | null,
  unsentUpdates: UpdateBlockers[],
): { remaining: Blocker[]; addedTexts: string[] } {
  const remaining = openBlockers.filter(({ text, updateId }) => {
    const edit = unsentUpdates.find(({ id }) => id === updateId);
    return !edit || blockerLinesOf(edit.blockers).map(lineKey).includes(lineKey(text));
  });
  // A line of the posted update that is not open was resolved, and stays resolved.
  const knownText = [...openBlockers.map(({ text }) => text), postedUpdate?.blockers].join('\n');
  const unsentLines = unsentUpdates.flatMap(({ blockers }) => blockerLinesOf(blockers));
  return { remaining, addedTexts: listMissingLines(knownText, unsentLines) };
}
