import { type Cell, getCellIndex, GRID_SIZE, type Link, SHAPES } from './puzzle.ts';

/** The cell indexes of one row or column. */
export type Line = number[];

export interface Violation {
  rule: 'three_adjacent' | 'unbalanced_line' | 'broken_link';
  cellIndexes: number[];
}

const OFFSETS = Array.from({ length: GRID_SIZE }, (_, offset) => offset);
export const ROWS: Line[] = OFFSETS.map((row) =>
  OFFSETS.map((column) => getCellIndex(row, column)),
);
const COLUMNS: Line[] = OFFSETS.map((column) => OFFSETS.map((row) => getCellIndex(row, column)));
export const LINES = [...ROWS, ...COLUMNS];

function findTriples(cells: Cell[], line: Line): Violation[] {
  return OFFSETS.slice(0, -2)
    .map((start) => line.slice(start, start + 3))
    .filter((triple) => SHAPES.some((shape) => triple.every((index) => cells[index] === shape)))
    .map((cellIndexes) => ({ rule: 'three_adjacent', cellIndexes }));
}

function findImbalances(cells: Cell[], line: Line): Violation[] {
  return SHAPES.map((shape) => line.filter((index) => cells[index] === shape))
    .filter((cellIndexes) => cellIndexes.length > GRID_SIZE / 2)
    .map((cellIndexes) => ({ rule: 'unbalanced_line', cellIndexes }));
}

export function findLineViolations(cells: Cell[], line: Line): Violation[] {
  return [...findTriples(cells, line), ...findImbalances(cells, line)];
}

/** A link with an empty cell is not broken. */
export function isLinkBroken(cells: Cell[], { firstIndex, secondIndex, relation }: Link): boolean {
  const first = cells[firstIndex];
  const second = cells[secondIndex];
  if (!first || !second) return false;
  return relation === 'same' ? first !== second : first === second;
}

/** The rules that a full or partly filled grid breaks. A full grid with none is the solution. */
export function findViolations(cells: Cell[], links: Link[]): Violation[] {
  const linkViolations = links
    .filter((link) => isLinkBroken(cells, link))
    .map((link): Violation => ({
      rule: 'broken_link',
      cellIndexes: [link.firstIndex, link.secondIndex],
    }));
  return [...LINES.flatMap((line) => findLineViolations(cells, line)), ...linkViolations];
}
