import { signedIn } from '../../http/implement.ts';
import { listTeams } from './service.ts';

export const teams = {
  list: signedIn.teams.list.handler(async ({ context }) => ({ items: await listTeams(context) })),
};
