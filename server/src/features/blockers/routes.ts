import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { listOwnOpenBlockers, listTeamOpenBlockers, setBlockerStatus } from './service.ts';

export const blockers = {
  mine: signedIn.blockers.mine.handler(async ({ context }) => ({
    items: await listOwnOpenBlockers(context),
  })),

  ofTeam: signedIn.blockers.ofTeam.handler(async ({ context, input }) => ({
    items: await listTeamOpenBlockers(context, input.id),
  })),

  resolve: signedIn.blockers.resolve.handler(async ({ context, input }) => {
    await setBlockerStatus(context, input.id, 'resolved');
    return DONE;
  }),

  reopen: signedIn.blockers.reopen.handler(async ({ context, input }) => {
    await setBlockerStatus(context, input.id, 'open');
    return DONE;
  }),
};
