import { signedInWithRawOutput } from '../../http/implement.ts';
import { getBoard } from './service.ts';

export const board = {
  get: signedInWithRawOutput.board.get.handler(({ context, input }) =>
    getBoard(context, input.id, input.date),
  ),
};
