import {
  type Cell,
  CELL_COUNT,
  GRID_SIZE,
  type Link,
  type Puzzle,
  type Shape,
  SHAPES,
} from './puzzle.ts';
import { findLineViolations, isLinkBroken, type Line, LINES } from './puzzle-rules.ts';

/** Returns the items in a new order. It is the generator's only source of randomness. */
export type Shuffle = <Item>(items: readonly Item[]) => Item[];

// These two set the difficulty: more links or givens make a shorter game.
const LINK_COUNT = 8;
const MIN_GIVEN_COUNT = 7;

function listSequences(length: number): Shape[][] {
  if (length === 0) return [[]];
  return listSequences(length - 1).flatMap((prefix) => SHAPES.map((shape) => [...prefix, shape]));
}

/** The 14 valid ways to fill one row or column. */
const LINE_PATTERNS = listSequences(GRID_SIZE).filter(
  (pattern) => findLineViolations(pattern, [...pattern.keys()]).length === 0,
);

function matchesFilledCells(pattern: Shape[], cells: Cell[], line: Line): boolean {
  return line.every((index, offset) => !cells[index] || cells[index] === pattern[offset]);
}

/** The links that lie in `line`, with offsets into the line in place of cell indexes. */
function getLineLinks(links: Link[], line: Line): Link[] {
  return links
    .filter(
      ({ firstIndex, secondIndex }) => line.includes(firstIndex) && line.includes(secondIndex),
    )
    .map(({ firstIndex, secondIndex, relation }) => ({
      firstIndex: line.indexOf(firstIndex),
      secondIndex: line.indexOf(secondIndex),
      relation,
    }));
}

function countFilledCells(cells: Cell[]): number {
  return cells.filter(Boolean).length;
}

/** Fills, in place, each cell of `line` on which all of the line's remaining patterns agree. */
function fillForcedCells(cells: Cell[], links: Link[], line: Line): void {
  const lineLinks = getLineLinks(links, line);
  const [pattern, ...otherPatterns] = LINE_PATTERNS.filter(
    (candidate) =>
      matchesFilledCells(candidate, cells, line) &&
      !lineLinks.some((link) => isLinkBroken(candidate, link)),
  );
  line.forEach((index, offset) => {
    const shape = pattern?.[offset];
    if (shape && otherPatterns.every((other) => other[offset] === shape)) cells[index] = shape;
  });
}

/**
 * True when reasoning about one row or column at a time fills the grid. Every step is forced, so
 * such a puzzle needs no guess and has no second solution.
 */
export function isSolvableByDeduction({ givens, links }: Puzzle): boolean {
  const cells = [...givens];
  let previousCount;
  do {
    previousCount = countFilledCells(cells);
    for (const line of LINES) fillForcedCells(cells, links, line);
  } while (countFilledCells(cells) > previousCount);
  return previousCount === CELL_COUNT;
}

/** Appends rows to `cells` with backtracking. Returns null when no valid grid starts with them. */
function completeGrid(cells: Shape[], shuffle: Shuffle): Shape[] | null {
  const isFeasible = LINES.every((line) =>
    LINE_PATTERNS.some((pattern) => matchesFilledCells(pattern, cells, line)),
  );
  if (!isFeasible) return null;
  if (cells.length === CELL_COUNT) return cells;

  for (const row of shuffle(LINE_PATTERNS)) {
    const grid = completeGrid([...cells, ...row], shuffle);
    if (grid) return grid;
  }
  return null;
}

/** A link for every pair of adjacent cells of `solution`. */
function listLinks(solution: Shape[]): Link[] {
  return LINES.flatMap((line) =>
    line.flatMap((firstIndex, offset): Link[] => {
      const secondIndex = line[offset + 1];
      if (secondIndex === undefined) return [];
      const relation = solution[firstIndex] === solution[secondIndex] ? 'same' : 'different';
      return [{ firstIndex, secondIndex, relation }];
    }),
  );
}

/** Starts from a full grid and removes each given that deduction can restore. */
export function generatePuzzle(shuffle: Shuffle): { puzzle: Puzzle; solution: Shape[] } {
  const solution = completeGrid([], shuffle);
  if (!solution) throw new Error(`No valid grid exists for GRID_SIZE ${GRID_SIZE}`);
  const links = shuffle(listLinks(solution)).slice(0, LINK_COUNT);

  let givens: Cell[] = solution;
  for (const index of shuffle([...solution.keys()])) {
    if (countFilledCells(givens) === MIN_GIVEN_COUNT) break;
    const fewerGivens = givens.with(index, null);
    if (isSolvableByDeduction({ givens: fewerGivens, links })) givens = fewerGivens;
  }
  return { puzzle: { givens, links }, solution };
}
