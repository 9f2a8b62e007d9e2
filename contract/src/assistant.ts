import { LIMITS } from '@standup/domain/limits';
import * as v from 'valibot';
import { id, noInput, requiredText } from './fields.ts';
import { done, instant, uuid } from './replies.ts';
import { route } from './route.ts';

const intent = v.picklist([
  'not_posted',
  'posted_late',
  'my_tasks',
  'tasks_due',
  'work_day',
  'next_holiday',
  'open_blockers',
  'who_is_off',
  'my_streak_xp',
  'my_hours',
  'member_update',
  'unknown',
]);
export type Intent = v.InferOutput<typeof intent>;

/** The screen that shows what an answer is about, with that screen's route parameters. */
const screenLink = v.object({
  screen: v.picklist([
    'Home',
    'Board',
    'Tasks',
    'Blockers',
    'Leaderboard',
    'Timesheet',
    'Leave',
    'Update',
  ]),
  params: v.optional(v.record(v.string(), v.optional(v.string()))),
});
export type ScreenLink = v.InferOutput<typeof screenLink>;

/** A question and its answer. */
const message = v.object({
  id: uuid,
  text: v.string(),
  intent,
  /** Plain text. A list item is a line that starts with `LIST_BULLET`. */
  answer: v.string(),
  link: v.nullable(screenLink),
  createdAt: instant,
});
export type AssistantMessage = v.InferOutput<typeof message>;

export const LIST_BULLET = '• ';

export const questionForm = v.object({
  text: requiredText(LIMITS.question, 'Type a question first'),
});

export const assistant = {
  ask: route(
    'POST',
    '/api/assistant/messages',
    'Ask a question. A repeated id gets its first answer',
  )
    .input(v.object({ id, ...questionForm.entries }))
    .output(message),
  list: route('GET', '/api/assistant/messages', "One's own questions and answers, newest first")
    .input(v.object({ before: v.optional(id) }))
    .output(
      v.object({ items: v.array(message), more: v.boolean(), suggestions: v.array(v.string()) }),
    ),
  clear: route('DELETE', '/api/assistant/messages', "Delete one's own history")
    .input(noInput)
    .output(done),
};
