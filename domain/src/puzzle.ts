export const GRID_SIZE = 6;
export const CELL_COUNT = GRID_SIZE * GRID_SIZE;

export const SHAPES = ['circle', 'diamond'] as const;
export type Shape = (typeof SHAPES)[number];

/** Null is an empty cell. A grid is an array of cells, row by row. */
export type Cell = Shape | null;

export const RELATIONS = ['same', 'different'] as const;

/** A constraint between two adjacent cells. The first is above or to the left of the second. */
export interface Link {
  firstIndex: number;
  secondIndex: number;
  relation: (typeof RELATIONS)[number];
}

export interface Puzzle {
  givens: Cell[];
  links: Link[];
}

export function getCellIndex(row: number, column: number): number {
  return row * GRID_SIZE + column;
}

export function getCellPosition(index: number): { row: number; column: number } {
  return { row: Math.floor(index / GRID_SIZE), column: index % GRID_SIZE };
}
