import { CELL_COUNT, RELATIONS, SHAPES } from '@standup/domain/puzzle';
import * as v from 'valibot';
import { calendarDate, noInput } from './fields.ts';
import { date } from './replies.ts';
import { route } from './route.ts';

const shape = v.picklist(SHAPES);

const dailyGame = v.object({
  /** The caller's current work date. */
  date,
  puzzle: v.object({
    /** Row by row. Null is a cell for the player to fill. */
    givens: v.array(v.nullable(shape)),
    links: v.array(
      v.object({
        firstIndex: v.number(),
        secondIndex: v.number(),
        relation: v.picklist(RELATIONS),
      }),
    ),
  }),
  /** Null until the caller has solved the puzzle. */
  solution: v.nullable(v.array(shape)),
});
export type DailyGame = v.InferOutput<typeof dailyGame>;

const submittedSolution = v.object({
  date: calendarDate,
  // The length is checked first, so that an oversized array is not validated item by item.
  cells: v.pipe(
    v.array(v.any()),
    v.length(CELL_COUNT, `Fill all ${CELL_COUNT} cells`),
    v.array(shape),
  ),
});
export type SubmittedSolution = v.InferOutput<typeof submittedSolution>;

export const game = {
  get: route('GET', '/api/game', "Today's puzzle", { pro: true }).input(noInput).output(dailyGame),
  solve: route('POST', '/api/game/solution', "Submit the solution of today's puzzle", { pro: true })
    .input(submittedSolution)
    .output(v.object({ xpGained: v.number() })),
};
