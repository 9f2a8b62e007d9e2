import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankByXp } from './ranking.ts';

const entryLists = fc.array(fc.record({ xp: fc.integer({ min: 0, max: 8 }) }));

test('a tie shares a rank and the next rank is skipped', () => {
  const ranked = rankByXp([{ xp: 10 }, { xp: 30 }, { xp: 20 }, { xp: 20 }]);

  expect(ranked.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

test('a rank is one more than the number of entries with more XP', () => {
  fc.assert(
    fc.property(entryLists, (entries) => {
      for (const { xp, rank } of rankByXp(entries)) {
        expect(rank).toBe(entries.filter((other) => other.xp > xp).length + 1);
      }
    }),
  );
});
