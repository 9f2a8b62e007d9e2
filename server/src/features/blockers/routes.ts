import type { OpenBlocker } from '@standup/contract/blockers';
import { DONE } from '@standup/contract/replies';
import { leads, mayReadUpdate, type Viewer } from '@standup/domain/permissions';
import { signedIn } from '../../http/implement.ts';
import { notFound } from '../../refusal.ts';
import { setBlockerStatus } from './service.ts';
import { findOpenOfPerson, findOpenOfTeam, type OpenBlockerRow } from './store.ts';

function present(viewer: Viewer, rows: OpenBlockerRow[]): { items: OpenBlocker[] } {
  return {
    items: rows.map((row) => ({
      id: row.id,
      text: row.text,
      status: 'open',
      raisedAt: row.raisedAt.toISOString(),
      person: { id: row.userId, name: row.name },
      updateId: mayReadUpdate(viewer, row) ? row.updateId : null,
    })),
  };
}

export const blockers = {
  mine: signedIn.blockers.mine.handler(async ({ context: { db, actor } }) =>
    present(actor, await findOpenOfPerson(db, { userId: actor.id })),
  ),

  ofTeam: signedIn.blockers.ofTeam.handler(async ({ context: { db, actor }, input }) => {
    if (!leads(actor, input.id)) throw notFound();
    return present(actor, await findOpenOfTeam(db, { teamId: input.id }));
  }),

  resolve: signedIn.blockers.resolve.handler(async ({ context, input }) => {
    await setBlockerStatus(context, input.id, 'resolved');
    return DONE;
  }),

  reopen: signedIn.blockers.reopen.handler(async ({ context, input }) => {
    await setBlockerStatus(context, input.id, 'open');
    return DONE;
  }),
};
