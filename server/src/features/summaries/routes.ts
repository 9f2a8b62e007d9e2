import { signedIn } from '../../http/implement.ts';
import { getPersonSummary, getTeamSummary } from './service.ts';

export const summaries = {
  get: signedIn.summaries.get.handler(({ context, input }) => getPersonSummary(context, input)),
  getTeam: signedIn.summaries.getTeam.handler(({ context, input }) =>
    getTeamSummary(context, input.id, input.week),
  ),
};
