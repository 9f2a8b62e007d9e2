import { type Cell, getCellPosition, type Puzzle } from '@standup/domain/puzzle';
import type { Ref } from 'react';
import { View } from 'react-native';
import { Tappable, type TappableProps } from '../../ui/tappable.tsx';
import { themedStyles } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';
import { useStrings } from './strings.ts';
import { ShapeSymbol } from './symbols.tsx';

interface CellState {
  puzzle: Puzzle;
  index: number;
  cell: Cell;
  isInViolation: boolean;
}

type Props = CellState &
  Pick<TappableProps, 'onPress' | 'onFocus' | 'tabIndex'> & { ref: Ref<View> };

function getOneBasedPosition(index: number) {
  const { row, column } = getCellPosition(index);
  return { row: row + 1, column: column + 1 };
}

/** The screen reader's text for a cell, which includes the links drawn on its edges. */
function useCellLabel({ puzzle, index, cell, isInViolation }: CellState): string {
  const t = useStrings();
  const parts = [t('cellLabel', { ...getOneBasedPosition(index), content: t(cell ?? 'empty') })];
  if (puzzle.givens[index]) parts.push(t('given'));
  for (const { firstIndex, secondIndex, relation } of puzzle.links) {
    if (firstIndex === index) parts.push(t(relation, getOneBasedPosition(secondIndex)));
    if (secondIndex === index) parts.push(t(relation, getOneBasedPosition(firstIndex)));
  }
  if (isInViolation) parts.push(t('inViolation'));
  return parts.join(', ');
}

export function PuzzleCell({ puzzle, index, cell, isInViolation, ...pressProps }: Props) {
  const styles = useStyles();
  const label = useCellLabel({ puzzle, index, cell, isInViolation });
  const isGiven = puzzle.givens[index] !== null;

  return (
    <Tappable {...pressProps} aria-label={label} pressedGround="clear" style={styles.target}>
      {({ pressed }) => (
        <View
          style={[
            styles.tile,
            pressed && styles.pressed,
            isGiven && styles.given,
            isInViolation && styles.violation,
          ]}
        >
          {cell && <ShapeSymbol shape={cell} size={30} />}
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  // The gap between tiles is padding, so that it is part of the touch target.
  target: { flex: 1, padding: 2, borderRadius: radius.control },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.accentSoft },
  given: { backgroundColor: colors.hairline, borderColor: colors.hairline },
  violation: {
    backgroundColor: colors.dangerSoft,
    borderColor: colors.danger,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
}));
