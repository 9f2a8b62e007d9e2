import {
  type Cell,
  getCellPosition,
  GRID_SIZE,
  type Link,
  type Puzzle,
} from '@standup/domain/puzzle';
import { ROWS, type Violation } from '@standup/domain/puzzle-rules';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useShortcuts } from '../../ui/use-shortcuts';
import { PuzzleCell } from './puzzle-cell.tsx';
import { useStrings } from './strings.ts';
import { LINK_SYMBOL_SIZE, LinkSymbol } from './symbols.tsx';
import { useGridFocus } from './use-grid-focus.ts';

interface Props {
  puzzle: Puzzle;
  cells: Cell[];
  violations?: Violation[];
  /** Without it the grid is read-only. */
  onChangeCell?: (index: number, cell: Cell) => void;
}

function getNextCell(cell: Cell): Cell {
  if (cell === null) return 'circle';
  return cell === 'circle' ? 'diamond' : null;
}

/** The point halfway between the centres of two rows or columns, as a share of the grid. */
function getMidpoint(firstOffset: number, secondOffset: number): DimensionValue {
  return `${((firstOffset + secondOffset + 1) / 2 / GRID_SIZE) * 100}%`;
}

function getLinkPosition({ firstIndex, secondIndex }: Link) {
  const first = getCellPosition(firstIndex);
  const second = getCellPosition(secondIndex);
  return {
    top: getMidpoint(first.row, second.row),
    left: getMidpoint(first.column, second.column),
  };
}

export function PuzzleGrid({ puzzle, cells, violations = [], onChangeCell }: Props) {
  const t = useStrings();
  const { focusedIndex, getFocusProps } = useGridFocus();
  const violatingIndexes = new Set(violations.flatMap(({ cellIndexes }) => cellIndexes));

  useShortcuts({
    '1': () => onChangeCell?.(focusedIndex, 'circle'),
    '2': () => onChangeCell?.(focusedIndex, 'diamond'),
    Backspace: () => onChangeCell?.(focusedIndex, null),
    Delete: () => onChangeCell?.(focusedIndex, null),
  });

  function renderCell(index: number) {
    const cell = cells[index] ?? null;
    return (
      <PuzzleCell
        key={index}
        {...getFocusProps(index)}
        puzzle={puzzle}
        index={index}
        cell={cell}
        isInViolation={violatingIndexes.has(index)}
        onPress={() => onChangeCell?.(index, getNextCell(cell))}
      />
    );
  }

  return (
    <View role="group" aria-label={t('grid')} style={styles.grid}>
      {ROWS.map((cellIndexes, row) => (
        <View key={row} style={styles.row}>
          {cellIndexes.map(renderCell)}
        </View>
      ))}
      {puzzle.links.map((link) => (
        <LinkSymbol
          key={`${link.firstIndex}-${link.secondIndex}`}
          relation={link.relation}
          style={[styles.link, getLinkPosition(link)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', aspectRatio: 1 },
  row: { flex: 1, flexDirection: 'row' },
  link: { position: 'absolute', margin: -LINK_SYMBOL_SIZE / 2 },
});
