import type { Instant } from './time.ts';
import type { DayStatus } from './vocabulary.ts';

interface DayState {
  status: DayStatus;
  /** ISO 8601 instants. */
  deadline: string | null;
  postedAt: string | null;
}

/** True on an open working day whose deadline has passed without a post. */
export function isUpdateOverdue({ status, deadline, postedAt }: DayState, now: Instant): boolean {
  return (
    status === 'pending' && postedAt === null && deadline !== null && now > Date.parse(deadline)
  );
}
