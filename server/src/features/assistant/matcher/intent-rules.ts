import type { Intent } from '@standup/contract/assistant';
import type { HasConcept } from './concepts.ts';

interface IntentRule {
  intent: Intent;
  /** Evidence that is enough even when the question has unrecognised words. */
  isCertain(has: HasConcept): boolean;
  /** Evidence that counts only when every word is recognised: "what's due", but not "rent due". */
  isLikely(has: HasConcept): boolean;
}

const isAboutOthers = (has: HasConcept) => has('person', 'who', 'team');

const isAboutPosting = (has: HasConcept) => has('standup') || (has('status') && has('sent', 'who'));

const isAboutLateness = (has: HasConcept) =>
  has('late', 'onTime') ||
  (has('after', 'missed') && has('deadline', 'cutoff')) ||
  (has('after') && has('clockTime', 'number'));

/** As in "by when do I have to post" or "do I need to post on Saturday". */
const isAboutPostingDuty = (has: HasConcept) =>
  has('standup', 'cutoff') &&
  has('when', 'must', 'due', 'deadline', 'cutoff') &&
  !has('past', 'missed', 'after') &&
  !isAboutOthers(has);

const hasTaskFilter = (has: HasConcept) =>
  has('inProgress', 'inReview', 'notStarted', 'priority', 'highPriority');

function asksForLeaveBalance(has: HasConcept): boolean {
  if (isAboutOthers(has)) return false;
  if (has('holiday')) return has('self') && has('pending');
  return has('leave', 'sick') && (has('pending') || (has('count') && !has('past')));
}

function asksForPrivateData(has: HasConcept): boolean {
  if (has('self') || !isAboutOthers(has)) return false;
  if (has('task', 'workload', 'timesheet', 'hours')) return !has('standup', 'blocker', 'stuck');
  return has('person') && has('xp', 'score');
}

function isOutOfScope(has: HasConcept): boolean {
  const asksForXp =
    has('xp', 'score') && has('number') && !has('yesNo', 'count', 'what', 'when', 'who');
  return (
    has('imperative', 'explanation', 'offTopic') ||
    asksForXp ||
    asksForLeaveBalance(has) ||
    asksForPrivateData(has)
  );
}

/** The first rule that matches decides, so rules with more specific words come first. */
const INTENT_RULES: IntentRule[] = [
  {
    intent: 'my_streak_xp',
    isCertain: (has) => has('xp', 'leaderboard'),
    isLikely: (has) => has('score') && !has('task', 'workload', 'blocker', 'hours'),
  },
  {
    intent: 'open_blockers',
    isCertain: (has) => has('blocker') || (has('stuck') && has('who', 'team')),
    isLikely: (has) =>
      has('stuck') || (has('trouble') && (isAboutOthers(has) || has('we', 'taskState', 'pending'))),
  },
  {
    intent: 'tasks_due',
    isCertain: (has) =>
      (has('task', 'workload') && has('due', 'overdue', 'deadline', 'late')) ||
      (has('task') && has('period') && (has('before', 'finish') || !has('today')) && !has('past')),
    isLikely: (has) =>
      !has('standup', 'cutoff', 'hours') &&
      !isAboutOthers(has) &&
      (has('due', 'overdue', 'deadline') ||
        (has('finish', 'toDo') && has('period') && has('before')) ||
        (has('finish') && has('period') && has('must') && !has('when'))),
  },
  {
    intent: 'my_tasks',
    isCertain: (has) =>
      has('task', 'workload') && has('self', 'taskState', 'pending') && !has('shift', 'hours'),
    isLikely: (has) =>
      !has('shift', 'hours', 'holiday', 'publicHoliday', 'office') &&
      (has('task', 'workload') ||
        (!has('standup', 'when') &&
          !isAboutOthers(has) &&
          (hasTaskFilter(has) ||
            (has('toDo') && has('self', 'pending', 'what')) ||
            (has('self') && has('activity') && !has('past', 'leave') && has('what')) ||
            (has('pending', 'taskState') && has('self', 'what') && !has('work', 'off', 'leave')) ||
            (has('pending', 'taskState') && has('work') && !has('period', 'saturdays'))))),
  },
  {
    intent: 'my_hours',
    isCertain: (has) => has('timesheet') || (has('hours') && has('self') && has('past')),
    isLikely: (has) =>
      !isAboutOthers(has) &&
      ((has('hours') &&
        (has('past') || !has('singleDay', 'work') || (has('count') && !has('future')))) ||
        (has('present', 'absent') && has('self', 'days')) ||
        (has('past') &&
          has('days', 'count') &&
          has('self', 'days') &&
          !has('holiday', 'publicHoliday'))),
  },
  {
    intent: 'posted_late',
    isCertain: (has) => isAboutLateness(has) && isAboutPosting(has) && !isAboutPostingDuty(has),
    isLikely: (has) => isAboutLateness(has) && !isAboutPostingDuty(has) && !has('work', 'shift'),
  },
  {
    intent: 'member_update',
    isCertain: (has) =>
      has('person') && has('standup', 'said', 'activity') && !has('leave', 'off', 'who'),
    isLikely: (has) =>
      !has('who', 'team', 'leave', 'off', 'shift', 'when') &&
      ((has('person') && (has('status', 'finish') || (has('what') && has('past', 'next')))) ||
        (has('self') &&
          (has('standup', 'said') || (has('what') && has('past') && has('period'))) &&
          !has('yesNo', 'pending', 'negation', 'missed') &&
          !isAboutPostingDuty(has))),
  },
  {
    intent: 'not_posted',
    isCertain: (has) =>
      isAboutPosting(has) &&
      has('who', 'team') &&
      has('negation', 'pending', 'missed', 'overdue', 'yesNo'),
    isLikely: (has) =>
      has('nonPoster') ||
      (has('standup', 'status') &&
        has('negation', 'pending', 'missed', 'overdue') &&
        !isAboutPostingDuty(has)) ||
      (isAboutPosting(has) && has('who', 'count', 'yesNo', 'status') && !isAboutPostingDuty(has)) ||
      (has('who') && has('pending', 'missed') && !has('leave', 'off', 'sick', 'work')),
  },
  {
    intent: 'who_is_off',
    isCertain: (has) =>
      isAboutOthers(has) && has('leave', 'off', 'absent', 'sick') && has('period'),
    isLikely: (has) =>
      (isAboutOthers(has) && has('leave', 'off', 'absent', 'sick', 'available')) ||
      (has('who', 'person') && has('work', 'office', 'present')) ||
      (has('who') && has('holiday')) ||
      (has('leave', 'absent') && !has('self', 'we', 'holiday', 'publicHoliday', 'festival')),
  },
  {
    intent: 'next_holiday',
    isCertain: (has) =>
      (has('publicHoliday') || (has('holiday') && has('next', 'when'))) && !has('work'),
    isLikely: (has) =>
      (has('holiday') || (has('festival') && has('when', 'off', 'leave'))) && !has('work'),
  },
  {
    intent: 'work_day',
    isCertain: (has) =>
      has('self', 'we') &&
      has('work', 'shift') &&
      has('period', 'saturdays') &&
      has('yesNo', 'what', 'when'),
    isLikely: (has) =>
      !has('person', 'who', 'sick') &&
      (has('shift', 'saturdays') ||
        isAboutPostingDuty(has) ||
        (has('shiftEdge') && has('when', 'period')) ||
        (has('when') && has('self') && has('period')) ||
        (has('work', 'off', 'leave', 'office', 'available', 'hours') &&
          has('period', 'next', 'when', 'self', 'we', 'festival'))),
  },
];

export function matchIntent(has: HasConcept, hasUnknownWords: boolean): Intent {
  if (isOutOfScope(has)) return 'unknown';
  const rule = INTENT_RULES.find(
    ({ isCertain, isLikely }) => isCertain(has) || (!hasUnknownWords && isLikely(has)),
  );
  return rule?.intent ?? 'unknown';
}
