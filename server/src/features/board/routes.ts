import { signedIn } from '../../http/implement.ts';
import { getBoard } from './service.ts';

export const board = {
  get: signedIn.board.get.handler(({ context, input }) => getBoard(context, input.id, input.date)),
};
