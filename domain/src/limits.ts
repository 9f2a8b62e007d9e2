import { formatInteger } from './number-text.ts';

export const LIMITS = {
  updateField: 2000,
  comment: 2000,
  name: 200,
  note: 100_000,
  question: 500,
  recordingSeconds: 180,
  recordingBytes: 10 * 1024 * 1024,
  importRows: 20_000,
  importBytes: 5 * 1024 * 1024,
  timesheetDays: 366,
  queuedPostDays: 30,
  cutoffMinutes: 720,
  shortestPassword: 12,
  longestPassword: 128,
} as const;

/** The length that limits count: Unicode code points after trimming. */
export function lengthOf(text: string): number {
  return text.trim().replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '_').length;
}

export function formatLengthLimit(limit: number): string {
  return `Use at most ${formatInteger(limit)} characters`;
}
