import type { DailyGame } from '@standup/contract/game';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Cell } from '@standup/domain/puzzle';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../data/session.ts';

interface SavedProgress {
  date: CalendarDate;
  cells: Cell[];
}

// One key for all dates, so that each day's progress replaces the previous day's.
const PROGRESS_KEY = 'progress';

/** The player's grid, saved on the device after each move. The undo stack is not saved. */
export function useGameProgress({ date, puzzle: { givens } }: DailyGame) {
  const { shelf } = useSession();
  const storage = useMemo(() => shelf.within<SavedProgress>('game'), [shelf]);
  const [cells, setCells] = useState(givens);
  const [undoStack, setUndoStack] = useState<Cell[][]>([]);
  const [isRestored, setIsRestored] = useState(false);
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => {
    storage
      .get(PROGRESS_KEY)
      .then((saved) => saved?.date === date && setCells(saved.cells))
      .catch(setStorageError)
      .finally(() => setIsRestored(true));
  }, [storage, date]);

  function saveCells(nextCells: Cell[]) {
    setCells(nextCells);
    setStorageError(null);
    storage.set(PROGRESS_KEY, { date, cells: nextCells }).catch(setStorageError);
  }

  function makeMove(nextCells: Cell[]) {
    setUndoStack([...undoStack, cells]);
    saveCells(nextCells);
  }

  function setCell(targetIndex: number, nextCell: Cell) {
    if (givens[targetIndex] !== null || cells[targetIndex] === nextCell) return;
    makeMove(cells.map((cell, index) => (index === targetIndex ? nextCell : cell)));
  }

  function undoMove() {
    const previousCells = undoStack.at(-1);
    if (!previousCells) return;
    setUndoStack(undoStack.slice(0, -1));
    saveCells(previousCells);
  }

  return {
    cells,
    isRestored,
    isStarted: cells.some((cell, index) => cell !== givens[index]),
    canUndo: undoStack.length > 0,
    storageError,
    setCell,
    undoMove,
    clearCells: () => makeMove(givens),
  };
}
