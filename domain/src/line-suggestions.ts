import { lineKey, linesOf } from './lines.ts';
import type { UpdateField, UpdateText } from './update-text.ts';

interface SuggestionSources {
  doneFocusTexts: string[];
  /** `completedAt` and `lastPostedAt` are ISO 8601 instants. */
  tasks: { title: string; status: string; completedAt: string | null }[];
  lastPostedAt: string | null;
}

/** The distinct `candidates`, each as one line, that `fieldText` does not contain yet. */
export function listMissingLines(fieldText: string, candidates: string[]): string[] {
  if (candidates.length === 0) return [];
  const typedKeys = new Set(linesOf(fieldText).map(lineKey));
  const singleLines = candidates.map((candidate) => candidate.replace(/\s+/g, ' '));
  return linesOf(singleLines.join('\n')).filter((line) => !typedKeys.has(lineKey(line)));
}

export function listLineSuggestions(
  text: UpdateText,
  { doneFocusTexts, tasks, lastPostedAt }: SuggestionSources,
): Record<UpdateField, string[]> {
  const since = lastPostedAt === null ? -Infinity : Date.parse(lastPostedAt);
  const completedTitles = tasks
    .filter(({ completedAt }) => completedAt !== null && Date.parse(completedAt) > since)
    .map(({ title }) => title);
  const inProgressTitles = tasks
    .filter(({ status }) => status === 'in_progress')
    .map(({ title }) => title);

  return {
    finished: listMissingLines(text.finished, [...doneFocusTexts, ...completedTitles]),
    next: listMissingLines(text.next, inProgressTitles),
    blockers: [],
  };
}
