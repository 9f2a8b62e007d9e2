import type { DailyGame } from '@standup/contract/game';
import { CELL_COUNT } from '@standup/domain/puzzle';
import { findViolations } from '@standup/domain/puzzle-rules';
import CloudOff from '@lucide/icons/icons/cloud-off';
import Eraser from '@lucide/icons/icons/eraser';
import Undo2 from '@lucide/icons/icons/undo-2';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useFailureMessage } from '../../data/strings.ts';
import { useAction } from '../../data/use-action.ts';
import { useDevice } from '../../device/device.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useShortcuts } from '../../ui/use-shortcuts';
import { PuzzleGrid } from './puzzle-grid.tsx';
import { useStrings } from './strings.ts';
import { useGameProgress } from './use-game-progress.ts';

// A diamond takes two taps, and the circle between them must not flash as a mistake.
const VIOLATION_DELAY_MS = 700;

export function ActiveGame({ game }: { game: DailyGame }) {
  const t = useStrings();
  const { api, queries } = useSession();
  const device = useDevice();
  const isOnline = useOnline();
  const getErrorMessage = useFailureMessage();
  const progress = useGameProgress(game);
  useShortcuts({ 'Mod+z': progress.undoMove });

  const debouncedCells = useDebouncedValue(progress.cells, VIOLATION_DELAY_MS);
  const violations = findViolations(progress.cells, game.puzzle.links);
  const visibleViolations = violations.filter(({ cellIndexes }) =>
    cellIndexes.every((index) => progress.cells[index] === debouncedCells[index]),
  );
  const shapes = progress.cells.filter((cell) => cell !== null);
  const isComplete = shapes.length === CELL_COUNT && violations.length === 0;

  const solveAction = useAction(() => api.game.solve({ date: game.date, cells: shapes }), {
    refreshes: [queries.game.key(), queries.home.key(), queries.leaderboard.key()],
    onDone: () => device.tapLightly(),
  });
  const submitSolution = useEffectEvent(() => solveAction.run());
  useEffect(() => {
    if (isComplete && isOnline) submitSolution();
  }, [isComplete, isOnline]);

  function getStatusText(): string {
    if (visibleViolations[0]) return t(visibleViolations[0].rule);
    if (!progress.isStarted) return t('instruction');
    return t('cellsLeft', { count: CELL_COUNT - shapes.length });
  }

  if (!progress.isRestored) return <View style={styles.gridPlaceholder} />;
  return (
    <Column gap={12}>
      <PuzzleGrid
        puzzle={game.puzzle}
        cells={progress.cells}
        violations={visibleViolations}
        onChangeCell={progress.setCell}
      />
      <Text
        preset="secondary"
        color={visibleViolations.length > 0 ? 'danger' : 'textMuted'}
        center
        tabular
        aria-live="polite"
      >
        {getStatusText()}
      </Text>
      {progress.storageError !== null && (
        <Notice tone="danger" message={getErrorMessage(progress.storageError)} />
      )}
      {isComplete && !isOnline && <Notice icon={CloudOff} message={t('checkNeedsConnection')} />}
      {isComplete && isOnline && (
        <Button
          kind="primary"
          label={t('check')}
          busy={solveAction.busy}
          onPress={solveAction.run}
        />
      )}
      {!isComplete && (
        <Row>
          <Button
            icon={Undo2}
            label={t('undo')}
            disabled={!progress.canUndo}
            onPress={progress.undoMove}
            style={styles.control}
          />
          <Button
            icon={Eraser}
            label={t('clear')}
            disabled={!progress.isStarted}
            onPress={progress.clearCells}
            style={styles.control}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  gridPlaceholder: { width: '100%', aspectRatio: 1 },
  control: { flex: 1 },
});
