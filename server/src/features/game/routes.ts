import { signedIn } from '../../http/implement.ts';
import { getDailyGame, submitSolution } from './service.ts';

export const game = {
  get: signedIn.game.get.handler(({ context }) => getDailyGame(context)),
  solve: signedIn.game.solve.handler(({ context, input }) => submitSolution(context, input)),
};
