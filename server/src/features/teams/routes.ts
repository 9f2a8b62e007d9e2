import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { createTeamAsAdmin, removeTeam, updateTeam } from './admin-service.ts';
import { getTeam, listTeamPage } from './service.ts';

export const teams = {
  list: signedIn.teams.list.handler(({ context, input }) => listTeamPage(context, input)),
  get: signedIn.teams.get.handler(({ context, input }) => getTeam(context, input.id)),
  create: signedIn.teams.create.handler(({ context, input }) => createTeamAsAdmin(context, input)),
  update: signedIn.teams.update.handler(async ({ context, input: { id, ...fields } }) => {
    await updateTeam(context, id, fields);
    return DONE;
  }),
  remove: signedIn.teams.remove.handler(async ({ context, input }) => {
    await removeTeam(context, input.id);
    return DONE;
  }),
};
