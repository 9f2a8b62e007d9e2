import { FOCUS_STATES } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { id, queuedWrite } from './fields.ts';
import { date, done, uuid } from './replies.ts';
import { route } from './route.ts';

export const focusItem = v.object({
  id: uuid,
  text: v.string(),
  state: v.picklist(FOCUS_STATES),
  forDate: date,
  /** The update that made it. */
  updateId: uuid,
  timesCarried: v.number(),
});
export type FocusItem = v.InferOutput<typeof focusItem>;

export const focusMark = v.object({ id, state: v.picklist(FOCUS_STATES) });
export type FocusMark = v.InferOutput<typeof focusMark>;

export const focus = {
  tick: route('PUT', '/api/focus/{id}', 'Tick a focus item, or clear its tick')
    .input(v.object({ id, state: v.picklist(['open', 'done']), ...queuedWrite }))
    .output(done),
};
