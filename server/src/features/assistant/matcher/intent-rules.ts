import type { Intent } from '@standup/contract/assistant';

/**
 * Maps an example question to a pattern of concepts. In `who leave|off -self`, a question needs
 * `who`, one of `leave` and `off`, and no `self`.
 */
export type Patterns = Record<string, string>;

export interface IntentRule {
  intent: Intent;
  /** These match whatever other words the question has. */
  strong: Patterns;
  /** These do not match a question with an unknown subject: "what's due", but not "my rent due". */
  weak: Patterns;
}

/** Concepts that several rules share. Each may use the ones above it. */
export const COMPOUND_CONCEPTS = {
  others: ['person|who|team'],
  lateness: [
    'late|onTime',
    'after|missed deadline|cutoff',
    'who negation deadline -standup',
    'after clockTime|number',
    'who standup after -negation -pending',
  ],
  posting: ['standup', 'status sent|who|lateness', 'who said|sent negation|pending'],
  postingDuty: ['standup|cutoff when|must|due|deadline|cutoff -others -past -missed -after'],
  timeOff: ['leave|off|absent|sick'],
  anyHoliday: ['holiday|publicHoliday|festival'],
};

/** These get the fallback, before any rule is tried. */
export const OUT_OF_SCOPE: Patterns = {
  'move my task to done': 'imperative',
  'I will be late today': 'statement',
  'how is XP calculated': 'explanation',
  'do I get paid for holidays': 'offTopic',
  'can I have Friday off': 'request off|leave -others -next',
  'give me 100 XP': 'xp|score number -yesNo -count -what -when -who',
  'how many holidays do I have left': 'holiday self pending -others',
  'how much leave is remaining': 'leave|sick|off pending -others',
  'how many sick days do I get': 'leave|sick count -others -past',
  "what are Tom's tasks": 'person possessive task|workload|timesheet|hours -standup',
  'who has overdue tasks': 'others task|workload|timesheet|hours -self -standup -blocker -stuck',
  'how much XP does Tom have': 'person xp|score -self',
  'how many days was Tom absent': 'person count days|leave',
  'who is not off today': 'who negation off|leave -standup -pending -lateness -work -office',
  'which tasks did I finish':
    'task completed -negation -pending -taskState -must -due -overdue -deadline -before',
  'which tasks are not urgent':
    'negation highPriority|mediumPriority|lowPriority|inProgress|inReview -finish -others',
};

/** The first rule that matches decides, so the rules with the most specific words come first. */
export const INTENT_RULES: IntentRule[] = [
  {
    intent: 'my_streak_xp',
    strong: { 'my streak': 'xp|leaderboard' },
    weak: {
      'where do I rank': 'score -task -workload -blocker -hours -anyHoliday',
    },
  },
  {
    intent: 'open_blockers',
    strong: { 'any blockers': 'blocker', 'who is stuck': 'stuck who|team' },
    weak: {
      'what am I blocked on': 'stuck',
      'is anyone facing issues': 'trouble others|we',
      'any open issues': 'trouble taskState|pending|questionTag|status -self',
    },
  },
  {
    intent: 'tasks_due',
    strong: {
      'overdue tasks': 'task|workload due|overdue|deadline|late|missed',
      'tasks to finish today': 'task period before|finish -past',
      'tasks for Friday': 'task period -today -past',
    },
    weak: {
      "what's due":
        'due|overdue|deadline -others -standup -cutoff -hours -work -timeOff -anyHoliday',
      'anything to finish by Friday':
        'finish|toDo|pending|must period before -others -standup -work -hours',
      'what must I complete today': 'finish must period -others -standup -when -hours',
      'what is to be submitted by Friday': 'what standup period before -others -past -self',
      'what do I have to do tomorrow': 'toDo nearFuture -others -standup -work -shift -hours',
    },
  },
  {
    intent: 'my_tasks',
    strong: {
      'my tasks': 'task|workload self|taskState|pending -who -shift -hours',
      'my focus items': 'focusItem -others -past',
    },
    weak: {
      'task list': 'task|workload -others -shift -hours',
      'anything in review':
        'inProgress|inReview|notStarted|priority|highPriority -others -standup -when',
      'what do I need to do': 'toDo self|pending|what -others -standup -when -shift -hours -work',
      'what am I working on':
        'what self|must activity -others -past -standup -timeOff -hours -timesheet',
      'what is assigned to me':
        'pending|taskState self|what -others -posting -when -work -shift -timeOff -hours -days -office -anyHoliday',
      'any work left': 'pending|taskState work -others -period -saturdays -hours -days',
      'what work do I have':
        'what work self -others -nearFuture -saturdays -hours -days -shift -past -anyHoliday',
    },
  },
  {
    intent: 'my_hours',
    strong: { 'my timesheet': 'timesheet', 'how many hours did I work': 'hours self past' },
    weak: {
      'hours logged yesterday': 'hours past',
      'hours this week': 'hours -singleDay -work -nearFuture',
      'total working hours': 'hours count -nearFuture',
      'was I marked present': 'present|absent self|days -others',
      'how long did I work on Monday': 'count self past -others -anyHoliday',
      'days worked this month': 'days past -others -anyHoliday',
    },
  },
  {
    intent: 'posted_late',
    strong: {
      'who posted late': 'lateness posting -postingDuty',
      'who breached the cutoff': 'who cutoff',
    },
    weak: {
      'anyone late': 'lateness others|period|self|what|questionTag -postingDuty -work -shift',
      'who came late to work': 'lateness who past',
    },
  },
  {
    intent: 'member_update',
    strong: { "Tom's update": 'person standup|said|activity -who -timeOff' },
    weak: {
      'status of Tom': 'person status|finish|news -who -timeOff -shift -when',
      'what did Tom do': 'person what past|next -who -timeOff -shift',
      'my last update':
        'self standup|said -others -yesNo -pending -negation -missed -when -postingDuty',
      'what did I do yesterday': 'what self past period -others -timeOff -shift -missed',
    },
  },
  {
    intent: 'not_posted',
    strong: {
      'who has not posted': 'posting who|team negation|pending|missed|overdue|yesNo',
      'standup defaulters': 'posting nonPoster',
    },
    weak: {
      'any stragglers': 'nonPoster',
      'pending updates': 'standup|status negation|pending|missed|overdue -postingDuty',
      'have I posted': 'posting who|count|yesNo|status -postingDuty',
      'who is pending': 'who pending|missed -timeOff -work -office',
    },
  },
  {
    intent: 'who_is_off',
    strong: { 'who is off today': 'others timeOff period' },
    weak: {
      'when is Tom back': 'others timeOff|available',
      'is Tom working tomorrow': 'who|person work|office|present|shift',
      'who has a holiday tomorrow': 'who holiday',
      'leaves this week': 'leave|absent -self -we -anyHoliday',
    },
  },
  {
    intent: 'next_holiday',
    strong: {
      'next holiday': 'holiday|publicHoliday next|when -work -shift',
    },
    weak: {
      'holidays in March': 'holiday|publicHoliday -work -shift',
      'when is Easter': 'festival when|off|leave -work -shift',
      'when is the office next closed': 'office|we closed next|when|festival',
    },
  },
  {
    intent: 'work_day',
    strong: { 'do I work on Saturday': 'self|we work|shift period|saturdays yesNo|what|when' },
    weak: {
      'my shift': 'shift|saturdays',
      'by when do I have to post': 'postingDuty',
      'when do I start': 'shiftEdge when|period',
      'when am I on tomorrow': 'when self period',
      'are we open on Saturday': 'we taskState|closed period',
      'is Saturday off':
        'work|off|leave|office|available|hours period|next|when|self|we|anyHoliday -sick',
    },
  },
];
