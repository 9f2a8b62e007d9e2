import { expect, test } from 'vitest';
import { CELL_COUNT } from './puzzle.ts';
import { findViolations } from './puzzle-rules.ts';

function createGrid(shapesByIndex) {
  return Array.from({ length: CELL_COUNT }, (_, index) => shapesByIndex[index] ?? null);
}

test('an empty grid breaks no rule', () => {
  expect(findViolations(createGrid({}), [])).toEqual([]);
});

test.each([
  ['row', [1, 2, 3]],
  ['column', [18, 24, 30]],
])('three adjacent equal shapes in a %s are a violation', (_direction, cellIndexes) => {
  const cells = createGrid(Object.fromEntries(cellIndexes.map((index) => [index, 'circle'])));

  expect(findViolations(cells, [])).toEqual([{ rule: 'three_adjacent', cellIndexes }]);
});

test('adjacency does not wrap from one row to the next', () => {
  expect(findViolations(createGrid({ 4: 'circle', 5: 'circle', 6: 'circle' }), [])).toEqual([]);
});

test('a fourth equal shape in a line is a violation', () => {
  const cells = createGrid({ 0: 'diamond', 1: 'diamond', 3: 'diamond', 5: 'diamond' });

  expect(findViolations(cells, [])).toEqual([
    { rule: 'unbalanced_line', cellIndexes: [0, 1, 3, 5] },
  ]);
});

test.each([
  ['same', 'diamond', 1],
  ['same', 'circle', 0],
  ['different', 'circle', 1],
  ['different', 'diamond', 0],
  ['same', null, 0],
])('a "%s" link from a circle to %s has %i violations', (relation, secondCell, expectedCount) => {
  const links = [{ firstIndex: 0, secondIndex: 1, relation }];

  expect(findViolations(createGrid({ 0: 'circle', 1: secondCell }), links)).toHaveLength(
    expectedCount,
  );
});
