import { signedIn } from '../../http/implement.ts';
import { getLeaderboard } from './service.ts';

export const leaderboard = {
  get: signedIn.leaderboard.get.handler(({ context, input }) =>
    getLeaderboard(context, input.id, input.week),
  ),
};
