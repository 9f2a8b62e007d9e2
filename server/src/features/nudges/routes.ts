import { signedIn } from '../../http/implement.ts';
import { listNudges, nudgeMember, nudgeOverdueMembers } from './service.ts';

export const nudges = {
  list: signedIn.nudges.list.handler(async ({ context, input }) => ({
    items: await listNudges(context, input.id),
  })),

  send: signedIn.nudges.send.handler(async ({ context, input: { id, userId } }) => ({
    items: userId ? await nudgeMember(context, id, userId) : await nudgeOverdueMembers(context, id),
  })),
};
