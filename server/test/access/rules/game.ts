import { generateDailyPuzzle } from '../../../src/features/game/daily-puzzle.ts';
import { type AccessRules, SIGNED_IN } from '../fixture.ts';

export const rules: AccessRules = {
  'game.get': { allowed: SIGNED_IN },
  'game.solve': {
    allowed: SIGNED_IN,
    async getInput({ update }, caller) {
      const { organisation } = await caller.api.me.get();
      const date = update.workDate;
      return { date, cells: generateDailyPuzzle(organisation.id, date).solution };
    },
  },
};
