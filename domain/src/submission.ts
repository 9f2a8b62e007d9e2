import { type Instant, MINUTE } from './time.ts';
import type { WorkDay } from './work-day.ts';

/** How far a post counts, given how long it waited on the device. */
export type Credit = 'full' | 'late_only' | 'text_only';

/** One press of Submit. An update has several when two devices post the same day. */
export interface Submission {
  postedAt: Instant;
  receivedAt: Instant;
  credit: Credit;
  /** Orders it against leave entered at the very same instant. */
  arrival: number;
}

const SHOWN_DELAY = 2 * MINUTE;

export function creditFor(
  { postedAt, receivedAt }: Pick<Submission, 'postedAt' | 'receivedAt'>,
  day: WorkDay,
  { allowanceMinutes, locked }: { allowanceMinutes: number; locked: boolean },
): Credit {
  if (locked) return 'text_only';
  if (receivedAt - postedAt <= allowanceMinutes * MINUTE) return 'full';
  if (day.deadline !== null && receivedAt <= day.deadline) return 'full';
  return receivedAt < day.closesAt ? 'late_only' : 'text_only';
}

export function isDelayShown(postedAt: Instant, receivedAt: Instant): boolean {
  return receivedAt - postedAt > SHOWN_DELAY;
}
