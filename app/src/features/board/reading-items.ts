import type { Board } from '@standup/contract/board';
import { BOARD_GROUPS } from '@standup/domain/board-group';
import type { ReadingItem } from '@standup/domain/reading-order';

/** The members' updates, in the order of the board's rows. */
export function listReadingItems(board: Board): ReadingItem[] {
  return BOARD_GROUPS.flatMap((group) => board[group]).flatMap(({ update }) =>
    update ? [{ id: update.id, isUnread: update.readState !== 'read' }] : [],
  );
}
