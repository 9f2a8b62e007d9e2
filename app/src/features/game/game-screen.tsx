import { MINUTE } from '@standup/domain/time';
import { XP } from '@standup/domain/vocabulary';
import { StyleSheet } from 'react-native';
import { KEPT } from '../../data/cache.ts';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { Bone } from '../../ui/states.tsx';
import { useLayout } from '../../ui/use-layout.ts';
import { useToday } from '../home/use-today.ts';
import { ActiveGame } from './active-game.tsx';
import { GameRules } from './game-rules.tsx';
import { SolvedGame } from './solved-game.tsx';
import { useStrings } from './strings.ts';

const MAX_GRID_WIDTH = 420;

export function GameScreen() {
  const t = useStrings();
  const { queries } = useSession();
  const workDate = useToday().data?.workDate;
  const { data, error, refetch } = useScreenQuery({
    ...queries.game.get.queryOptions(),
    ...KEPT,
    // Replaces the puzzle when the work date changes while the screen is open.
    refetchInterval: MINUTE,
  });
  // The cache can hold an earlier date's puzzle, whose solution the server would reject.
  const isExpired = data && workDate && data.date < workDate;
  const query = { data: isExpired ? undefined : data, error, refetch };
  const isUnsolved = query.data?.solution === null;
  const hasTwoColumns = useLayout().wide && isUnsolved;

  return (
    <Screen
      title={t('title')}
      subtitle={query.data && formatDate(query.data.date, 'long')}
      actions={isUnsolved && <Badge tone="streak" label={t('reward', { xp: XP.game })} />}
      maxWidth={hasTwoColumns ? 2 * MAX_GRID_WIDTH : MAX_GRID_WIDTH}
    >
      <Loaded query={query} skeleton={<Bone height={340} />}>
        {(game) =>
          game.solution ? (
            <SolvedGame puzzle={game.puzzle} solution={game.solution} />
          ) : (
            <Column gap={24} style={hasTwoColumns && styles.twoColumns}>
              <Column grow={hasTwoColumns}>
                <ActiveGame key={game.date} game={game} />
              </Column>
              <Column grow={hasTwoColumns}>
                <GameRules />
              </Column>
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ twoColumns: { flexDirection: 'row' } });
