import { LIMITS } from '@standup/domain/limits';
import { TIMINGS } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { blocker } from './blockers.ts';
import { comment } from './comments.ts';
import { byId, id, queuedWrite, text } from './fields.ts';
import { focusMark } from './focus.ts';
import { date, instant, localTime, named, uuid } from './replies.ts';
import { route } from './route.ts';

export const updateText = v.object({
  finished: v.string(),
  next: v.string(),
  blockers: v.string(),
});

const field = v.optional(text(LIMITS.updateField), '');

const writing = v.pipe(
  v.object({
    id,
    finished: field,
    next: field,
    blockers: field,
    focus: v.optional(v.array(focusMark), []),
    viaVoice: v.optional(v.boolean(), false),
    ...queuedWrite,
  }),
  v.forward(
    v.check(({ finished, next }) => finished !== '' || next !== '', 'Fill in Finished or Next'),
    ['finished'],
  ),
);
export type UpdateWriting = v.InferOutput<typeof writing>;
export const updateForm = writing;

/** When an update came in. All of it is null for a teammate. */
export const posting = v.object({
  timing: v.nullable(v.picklist(TIMINGS)),
  postedAt: v.nullable(instant),
  postedTime: v.nullable(localTime),
  /** Set when the post waited over two minutes on the device. */
  synced: v.nullable(v.object({ date, time: localTime })),
  deviceTimeInDoubt: v.nullable(v.boolean()),
});
export type Posting = v.InferOutput<typeof posting>;

export const readState = v.picklist(['unread', 'read', 'edited_since_read']);
export type ReadState = v.InferOutput<typeof readState>;

export const update = v.object({
  id: uuid,
  author: named,
  workDate: date,
  ...updateText.entries,
  ...posting.entries,
  viaVoice: v.boolean(),
  revision: v.number(),
  /** Null for a teammate. */
  readState: v.nullable(readState),
  readByLeadAt: v.nullable(instant),
  blockerItems: v.array(blocker),
  /** Focus items that the author finished on this date, and those that this update carried over. */
  focusDone: v.array(v.object({ id: uuid, text: v.string() })),
  focusCarried: v.array(v.object({ id: uuid, text: v.string(), timesCarried: v.number() })),
  comments: v.array(comment),
  /** For the author: text from another device that the update does not show. */
  otherTexts: v.array(updateText),
  can: v.object({ edit: v.boolean(), markRead: v.boolean(), resolveBlockers: v.boolean() }),
});
export type Update = v.InferOutput<typeof update>;

const posted = v.object({
  id: uuid,
  workDate: date,
  shared: v.boolean(),
  ...posting.entries,
  xpGained: v.number(),
});
export type Posted = v.InferOutput<typeof posted>;

export const updates = {
  post: route('POST', '/api/updates', "Post the day's update").input(writing).output(posted),
  get: route('GET', '/api/updates/{id}', 'An update with its comments').input(byId).output(update),
  edit: route('PUT', '/api/updates/{id}', 'Edit an update before its date closes')
    .input(writing)
    .output(update),
  markRead: route('POST', '/api/updates/{id}/read', 'Mark an update read, at the revision seen')
    .input(
      v.object({
        id,
        revision: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1e9))),
      }),
    )
    .output(update),
};
