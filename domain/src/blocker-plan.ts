import { blockerLinesOf, lineKey } from './lines.ts';
import { type LineRecord, reconcileLines } from './reconcile-lines.ts';

export interface BlockerRecord extends LineRecord {
  id: string;
  /** The update that first raised it. */
  updateId: string;
}

export interface BlockerPlan {
  /** The record behind each line, in order. */
  ids: string[];
  save: { id: string; text: string }[];
  withdraw: string[];
}

/**
 * What an update's Blockers field does to a person's blockers. `records` holds their open ones and
 * those that the update listed before.
 */
export function planBlockers(
  records: BlockerRecord[],
  update: { id: string; blockers: string; listedIds: string[] },
  newId: () => string,
): BlockerPlan {
  const texts = blockerLinesOf(update.blockers);
  const listed = new Set(update.listedIds);
  const stillOpen = new Map(
    records
      .filter(({ id, open }) => open && !listed.has(id))
      .map((record) => [lineKey(record.text), record]),
  );
  const { lines, removed } = reconcileLines(
    records.filter(({ id }) => listed.has(id)),
    texts.filter((text) => !stillOpen.has(lineKey(text))),
  );
  const matched = new Map(lines.map(({ text, record }) => [text, record]));

  const plan: BlockerPlan = {
    ids: [],
    save: [],
    withdraw: removed
      .filter(({ open, updateId }) => open && updateId === update.id)
      .map(({ id }) => id),
  };
  for (const text of texts) {
    const repeated = stillOpen.get(lineKey(text));
    const id = (repeated ?? matched.get(text))?.id ?? newId();
    plan.ids.push(id);
    if (!repeated && matched.get(text)?.text !== text) plan.save.push({ id, text });
  }
  return plan;
}
