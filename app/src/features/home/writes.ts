import type { FocusMark } from '@standup/contract/focus';
import type { Home } from '@standup/contract/home';
import type { Posted, Update } from '@standup/contract/updates';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { textOf, UPDATE_FIELDS, type UpdateText } from '@standup/domain/update-text';
import type { QueuedWrite, WriteContext } from '../../data/queued-write.ts';
import { patchHome, XP_GAINED } from './queries.ts';

export interface UpdateWrite extends UpdateText {
  id: string;
  /** The date that the device took it to be. The server decides for itself. */
  workDate: CalendarDate;
  focus: FocusMark[];
  viaVoice: boolean;
}

export function withMarks(home: Home, marks: FocusMark[]): Home {
  const states = new Map(marks.map(({ id, state }) => [id, state]));
  return {
    ...home,
    focus: home.focus.map((item) => ({ ...item, state: states.get(item.id) ?? item.state })),
  };
}

function refetchBlockers({ cache, queries }: WriteContext): void {
  void cache.invalidateQueries({ queryKey: queries.blockers.key() });
}

const ofUpdate = {
  recordOf: ({ id }: UpdateWrite) => `update/${id}`,
  textOf: (update: UpdateWrite) =>
    UPDATE_FIELDS.map((field) => update[field])
      .filter(Boolean)
      .join('\n\n'),
};

export const postUpdate: QueuedWrite<UpdateWrite, Posted> = {
  ...ofUpdate,
  kind: 'updates.post',
  send: (api, input) => api.updates.post(input),
  async confirm(context, input, { workDate, xpGained, ...posting }) {
    await patchHome(context, (home) =>
      home.workDate === workDate
        ? withMarks({ ...home, update: { ...textOf(input), ...posting } }, input.focus)
        : home,
    );
    context.cache.setQueryData(XP_GAINED, xpGained);
    refetchBlockers(context);
  },
};

export const editUpdate: QueuedWrite<UpdateWrite, Update> = {
  ...ofUpdate,
  kind: 'updates.edit',
  send: (api, input) => api.updates.edit(input),
  async confirm(context, input, update) {
    await patchHome(context, (home) =>
      home.update?.id === update.id
        ? withMarks({ ...home, update: { ...home.update, ...textOf(update) } }, input.focus)
        : home,
    );
    const queryKey = context.queries.updates.get.queryKey({ input: { id: update.id } });
    await context.cache.cancelQueries({ queryKey });
    context.cache.setQueryData(queryKey, update);
    refetchBlockers(context);
  },
};

export const tickFocus: QueuedWrite<{ id: string; state: 'open' | 'done'; text: string }> = {
  kind: 'focus.tick',
  recordOf: ({ id }) => `focus/${id}`,
  textOf: ({ text }) => text,
  send: (api, input) => api.focus.tick(input),
  confirm: (context, mark) => patchHome(context, (home) => withMarks(home, [mark])),
};
