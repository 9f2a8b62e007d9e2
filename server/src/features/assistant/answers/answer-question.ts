import type { Intent } from '@standup/contract/assistant';
import { answerOpenBlockers } from './blockers.ts';
import { answerNextHoliday } from './holidays.ts';
import { answerMyHours } from './hours.ts';
import { answerMemberUpdate } from './member-update.ts';
import { answerNotPosted, answerPostedLate } from './posting.ts';
import type { Answer, AnswerRequest } from './request.ts';
import { answerMyStreakXp } from './streak.ts';
import { answerMyTasks, answerTasksDue } from './tasks.ts';
import { answerWhoIsOff } from './time-off.ts';
import { answerWorkDay } from './work-day.ts';

const FALLBACK_ANSWER = "Assistant can't answer that, try a suggested question";

const HANDLERS: Record<Intent, (request: AnswerRequest) => Promise<Answer>> = {
  not_posted: answerNotPosted,
  posted_late: answerPostedLate,
  my_tasks: answerMyTasks,
  tasks_due: answerTasksDue,
  work_day: answerWorkDay,
  next_holiday: answerNextHoliday,
  open_blockers: answerOpenBlockers,
  who_is_off: answerWhoIsOff,
  my_streak_xp: answerMyStreakXp,
  my_hours: answerMyHours,
  member_update: answerMemberUpdate,
  unknown: async () => ({ lines: [FALLBACK_ANSWER] }),
};

export function answerQuestion(request: AnswerRequest): Promise<Answer> {
  return HANDLERS[request.intent](request);
}
