import { datesIn } from '@standup/domain/calendar-date';
import { isSolvableByDeduction } from '@standup/domain/puzzle-generator';
import { findViolations } from '@standup/domain/puzzle-rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateDailyPuzzle } from './daily-puzzle.ts';

const ORG_ID = '6f1b1c52-7f0e-4c55-9d55-0c4f6a1e2b3d';
const YEAR_OF_PUZZLES = datesIn({ from: '2027-01-01', to: '2027-12-31' }).map((date) =>
  generateDailyPuzzle(ORG_ID, date),
);

// An exhaustive solver that shares no code with the generator. A grid is a string of 36 bits.
const BITS = { circle: '0', diamond: '1' };
const INVALID_LINE = /000|111|(0.*){4}|(1.*){4}/;
const VALID_ROWS = Array.from({ length: 64 }, (_, value) =>
  value.toString(2).padStart(6, '0'),
).filter((row) => !INVALID_LINE.test(row));

function listValidGrids(rows = []) {
  const columns = [0, 1, 2, 3, 4, 5].map((column) => rows.map((row) => row[column]).join(''));
  if (columns.some((column) => INVALID_LINE.test(column))) return [];
  if (rows.length === 6) return [rows.join('')];
  return VALID_ROWS.flatMap((row) => listValidGrids([...rows, row]));
}

const VALID_GRIDS = listValidGrids();

function listSolutions({ givens, links }) {
  return VALID_GRIDS.filter(
    (grid) =>
      links.every(
        ({ firstIndex, secondIndex, relation }) =>
          (grid[firstIndex] === grid[secondIndex]) === (relation === 'same'),
      ) && givens.every((shape, index) => shape === null || grid[index] === BITS[shape]),
  );
}

test('each puzzle of a year has exactly one solution', () => {
  for (const { puzzle, solution } of YEAR_OF_PUZZLES) {
    expect(listSolutions(puzzle)).toEqual([solution.map((shape) => BITS[shape]).join('')]);
  }
});

test('each puzzle of a year is solvable by deduction alone', () => {
  expect(YEAR_OF_PUZZLES.filter(({ puzzle }) => !isSolvableByDeduction(puzzle))).toEqual([]);
});

test('a puzzle without givens is not solvable by deduction', () => {
  const { puzzle } = YEAR_OF_PUZZLES[0];

  expect(isSolvableByDeduction({ ...puzzle, givens: puzzle.givens.map(() => null) })).toBe(false);
});

test('each puzzle of a year leaves at least 24 cells to fill', () => {
  const emptyCounts = YEAR_OF_PUZZLES.map(
    ({ puzzle }) => puzzle.givens.filter((cell) => cell === null).length,
  );

  expect(Math.min(...emptyCounts)).toBeGreaterThanOrEqual(24);
});

test('no puzzle repeats within a year', () => {
  expect(new Set(YEAR_OF_PUZZLES.map(({ puzzle }) => JSON.stringify(puzzle))).size).toBe(365);
});

test('the solution breaks no rule, for any organisation', () => {
  fc.assert(
    fc.property(fc.uuid(), (orgId) => {
      const { puzzle, solution } = generateDailyPuzzle(orgId, '2027-01-12');
      expect(findViolations(solution, puzzle.links)).toEqual([]);
    }),
  );
});
