import { lineKey, linesOf, withLines } from './lines.ts';

interface UpdateWithFocus {
  finished: string;
  next: string;
  focusDone: { text: string }[];
  focusCarried: { text: string; timesCarried: number }[];
}

function mergeLines(field: string, focusItems: { text: string }[]): string[] {
  const focusTexts = focusItems.map(({ text }) => text);
  return linesOf(withLines(field, focusTexts));
}

/** The typed Finished lines, followed by the focus items marked done. */
export function listFinishedLines({ finished, focusDone }: UpdateWithFocus): string[] {
  return mergeLines(finished, focusDone);
}

/** The typed Next lines, followed by the focus items carried over. */
export function listNextLines({ next, focusCarried }: UpdateWithFocus) {
  const carryCounts = new Map(focusCarried.map((item) => [lineKey(item.text), item.timesCarried]));
  return mergeLines(next, focusCarried).map((text) => ({
    text,
    timesCarried: carryCounts.get(lineKey(text)) ?? 0,
  }));
}
