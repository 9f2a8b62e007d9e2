import { Refusal } from '../../refusal.ts';

const MAX_QUOTED_LENGTH = 60;

/** An error in the file as a whole, as opposed to a problem in one row. */
export function createFileError(message: string): Refusal {
  return new Refusal(400, 'UNREADABLE_FILE', message);
}

/** Quotes a cell for a message, with an ellipsis after `MAX_QUOTED_LENGTH` code points. */
export function quoteCell(cell: string): string {
  const codePoints = Array.from(cell.slice(0, 2 * MAX_QUOTED_LENGTH));
  const prefix = codePoints.slice(0, MAX_QUOTED_LENGTH).join('');
  return prefix === cell ? `“${cell}”` : `“${prefix}…”`;
}
