import type { Puzzle, Shape } from '@standup/domain/puzzle';
import { XP } from '@standup/domain/vocabulary';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Trophy from '@lucide/icons/icons/trophy';
import { useNavigator } from '../../navigation/hooks.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { PuzzleGrid } from './puzzle-grid.tsx';
import { useStrings } from './strings.ts';

export function SolvedGame({ puzzle, solution }: { puzzle: Puzzle; solution: Shape[] }) {
  const t = useStrings();
  const navigation = useNavigator();
  return (
    <Column gap={16}>
      <PuzzleGrid puzzle={puzzle} cells={solution} />
      <Card gap={16}>
        <Row gap={12} role="alert">
          <IconTile glyph={CircleCheck} tone="success" size={44} />
          <Column grow>
            <Text preset="heading">{t('solved')}</Text>
            <Text preset="secondary" color="textMuted">
              {t('solvedDetail')}
            </Text>
          </Column>
          <Badge tone="streak" label={t('xpGained', { xp: XP.game })} />
        </Row>
        <Button
          kind="primary"
          icon={Trophy}
          label={t('openLeaderboard')}
          onPress={() => navigation.navigate('Leaderboard', undefined, { pop: true })}
        />
      </Card>
    </Column>
  );
}
