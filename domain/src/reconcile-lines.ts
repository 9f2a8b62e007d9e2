import { lineKey } from './lines.ts';

/** A record that was made from a line of an update. */
export interface LineRecord {
  text: string;
  open: boolean;
}

// Mistaking a new line for a settled record would hide it, so that takes a much closer likeness.
const REWORDING_LIKENESS = { open: 0.4, settled: 0.7 };

function letterPairs(line: string): Set<string> {
  const padded = ` ${lineKey(line)} `;
  return new Set(Array.from({ length: padded.length - 1 }, (_, at) => padded.slice(at, at + 2)));
}

/** The Sørensen-Dice coefficient, which needs no knowledge of the language. */
function likeness(first: Set<string>, second: Set<string>): number {
  let shared = 0;
  for (const pair of first) if (second.has(pair)) shared++;
  return (2 * shared) / (first.size + second.size);
}

function rankRewordings<Item extends LineRecord>(records: Item[], lines: string[]) {
  if (records.length === 0) return [];
  const candidates = lines.map((text) => ({ text, pairs: letterPairs(text) }));
  return records
    .flatMap((record) => {
      const pairs = letterPairs(record.text);
      const minScore = REWORDING_LIKENESS[record.open ? 'open' : 'settled'];
      return candidates
        .map((line) => ({ record, text: line.text, score: likeness(pairs, line.pairs) }))
        .filter(({ score }) => score >= minScore);
    })
    .sort((first, second) => second.score - first.score);
}

/** Finds the record behind each unchanged or reworded line, so that an edit recreates nothing. */
export function reconcileLines<Item extends LineRecord>(
  records: Item[],
  lines: string[],
): { lines: { text: string; record: Item | undefined }[]; removed: Item[] } {
  const unmatched = new Set(records);
  const matches = new Map<string, Item>();
  const match = (text: string, record: Item | undefined) => {
    if (record && !matches.has(text) && unmatched.delete(record)) matches.set(text, record);
  };

  const byKey = new Map(records.map((record) => [lineKey(record.text), record]));
  for (const text of lines) match(text, byKey.get(lineKey(text)));
  const newLines = lines.filter((text) => !matches.has(text));
  for (const { text, record } of rankRewordings([...unmatched], newLines)) match(text, record);

  return {
    lines: lines.map((text) => ({ text, record: matches.get(text) })),
    removed: [...unmatched],
  };
}
