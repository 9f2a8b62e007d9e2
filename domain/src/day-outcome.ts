import { getScheduledHours } from './attendance-totals.ts';
import type { Leave } from './schedule.ts';
import type { StreakEffect } from './streak.ts';
import type { Submission } from './submission.ts';
import type { Instant } from './time.ts';
import { type DayStatus, type Timing, XP } from './vocabulary.ts';
import type { WorkDay } from './work-day.ts';

export interface Correction {
  status: DayStatus;
  hours: number;
}

export interface DayFacts {
  day: WorkDay;
  submissions: Submission[];
  correction: Correction | null;
  closed: boolean;
  /** On or before the date on which the account was created, when nobody can be absent. */
  excused: boolean;
}

export interface DayOutcome {
  status: DayStatus;
  hours: number;
  timing: Timing | null;
  xp: number;
  streakEffect: StreakEffect;
  /** The times of the submission that stands. */
  postedAt: Instant | null;
  receivedAt: Instant | null;
  /** Accepting a device's time would give a better result. */
  deviceTimeInDoubt: boolean;
}

const EMPTY_OUTCOME: Omit<DayOutcome, 'status'> = {
  hours: 0,
  timing: null,
  xp: 0,
  streakEffect: 'skip',
  postedAt: null,
  receivedAt: null,
  deviceTimeInDoubt: false,
};

function getOutcomeWithoutPost({ day, closed, excused }: DayFacts): DayOutcome {
  if (!day.plan.shift)
    return { status: day.plan.kind === 'holiday' ? 'holiday' : 'off', ...EMPTY_OUTCOME };
  if (!day.shift) return { status: 'leave', ...EMPTY_OUTCOME };
  if (!closed) return { status: 'pending', ...EMPTY_OUTCOME };
  if (excused) return { status: 'off', ...EMPTY_OUTCOME };
  return { status: 'absent', ...EMPTY_OUTCOME, streakEffect: 'reset' };
}

function precedes(submission: Submission, leave: Leave): boolean {
  return (submission.postedAt - leave.enteredAt || submission.arrival - leave.arrival) < 0;
}

function getSubmissionOutcome(facts: DayFacts, submission: Submission): DayOutcome {
  const { plan, leave } = facts.day;
  const { postedAt, receivedAt, credit } = submission;
  const deadline = facts.day.deadline ?? plan.deadline;
  const uncreditedOutcome = { ...getOutcomeWithoutPost(facts), postedAt, receivedAt };
  if (!plan.shift || deadline === null) return uncreditedOutcome;
  if (leave?.part === 'full' && (credit === 'text_only' || !precedes(submission, leave))) {
    return uncreditedOutcome;
  }
  if (credit === 'text_only') return { ...uncreditedOutcome, timing: 'late' };

  const timing = credit === 'full' && postedAt <= deadline ? 'on_time' : 'late';
  return {
    ...uncreditedOutcome,
    status: 'present',
    hours: getScheduledHours(plan.shift, leave),
    timing,
    xp: XP[timing],
    streakEffect: timing === 'on_time' ? 'extend' : 'reset',
  };
}

function bestOf(facts: DayFacts, submissions: Submission[]): DayOutcome {
  const [best] = [...submissions]
    .sort((first, second) => first.postedAt - second.postedAt)
    .map((submission) => getSubmissionOutcome(facts, submission))
    .sort((first, second) => second.xp - first.xp);
  return best ?? getOutcomeWithoutPost(facts);
}

function corrected(outcome: DayOutcome, { status, hours }: Correction): DayOutcome {
  // Only a post earns a streak, but a day that turns out to have been free no longer breaks one.
  const nothingMissed = outcome.status === 'absent' && status !== 'absent' && status !== 'present';
  return { ...outcome, status, hours, streakEffect: nothingMissed ? 'skip' : outcome.streakEffect };
}

/** The one rule that turns what happened on a day into attendance, timing, XP and streak. */
export function outcomeOf(facts: DayFacts): DayOutcome {
  const standing = bestOf(facts, facts.submissions);
  const deviceTimeInDoubt = facts.submissions.some(
    (submission) =>
      submission.credit !== 'full' &&
      getSubmissionOutcome(facts, { ...submission, credit: 'full' }).xp > standing.xp,
  );
  const outcome = { ...standing, deviceTimeInDoubt };
  return facts.correction ? corrected(outcome, facts.correction) : outcome;
}
