import { getCellIndex, getCellPosition, GRID_SIZE } from '@standup/domain/puzzle';
import { useRef, useState } from 'react';
import { Platform, type View } from 'react-native';
import { useShortcuts } from '../../ui/use-shortcuts';

function clampToGrid(offset: number): number {
  return Math.min(Math.max(offset, 0), GRID_SIZE - 1);
}

/**
 * In a browser the grid is one tab stop, and the arrow keys move the focus within it. On a phone
 * every cell stays focusable, because the system moves the focus for a hardware keyboard.
 */
export function useGridFocus() {
  const [focusedIndex, setFocusedIndex] = useState(0);
  const cellViews = useRef(new Map<number, View | null>());

  function moveFocus(rowStep: number, columnStep: number) {
    const { row, column } = getCellPosition(focusedIndex);
    const index = getCellIndex(clampToGrid(row + rowStep), clampToGrid(column + columnStep));
    cellViews.current.get(index)?.focus();
  }

  useShortcuts({
    ArrowUp: () => moveFocus(-1, 0),
    ArrowDown: () => moveFocus(1, 0),
    ArrowLeft: () => moveFocus(0, -1),
    ArrowRight: () => moveFocus(0, 1),
  });

  function getFocusProps(index: number) {
    return {
      ref: (view: View | null) => void cellViews.current.set(index, view),
      tabIndex: Platform.select<0 | -1>({ web: index === focusedIndex ? 0 : -1 }),
      onFocus: () => setFocusedIndex(index),
    };
  }

  return { focusedIndex, getFocusProps };
}
