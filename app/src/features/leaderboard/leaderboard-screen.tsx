import type { Leaderboard } from '@standup/contract/leaderboard';
import type { Me } from '@standup/contract/me';
import { mondayOf } from '@standup/domain/calendar-date';
import { XP } from '@standup/domain/vocabulary';
import { keepPreviousData } from '@tanstack/react-query';
import Puzzle from '@lucide/icons/icons/puzzle';
import Trophy from '@lucide/icons/icons/trophy';
import { KEPT } from '../../data/cache.ts';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { isOnPro } from '../../navigation/feature.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { RowGroup } from '../../ui/card.tsx';
import { WeekStepper } from '../../ui/date-pickers.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Column } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useToday } from '../home/use-today.ts';
import { EntryRow } from './entry-row.tsx';
import { OwnRankCard } from './own-rank-card.tsx';
import { useStrings } from './strings.ts';

/** The user's own team first, then the other teams that they lead. */
function listTeams({ team, ledTeams }: Me): { id: string; name: string }[] {
  return team ? [team, ...ledTeams.filter(({ id }) => id !== team.id)] : ledTeams;
}

function Ranking({ leaderboard }: { leaderboard: Leaderboard }) {
  const t = useStrings();
  const me = useMe();
  const { entries } = leaderboard;
  const ownEntry = entries.find(({ userId }) => userId === me.id);
  const hasXp = entries.some(({ xp }) => xp > 0);

  if (entries.length === 0) return <EmptyState icon={Trophy} message={t('noXp')} />;
  return (
    <Column gap={12}>
      {hasXp && ownEntry && <OwnRankCard leaderboard={leaderboard} ownEntry={ownEntry} />}
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.userId} entry={entry} isOwn={entry === ownEntry} />
        ))}
      </RowGroup>
      <Text preset="caption" color="textFaint" center>
        {t('footnote')}
      </Text>
    </Column>
  );
}

function GameLink() {
  const t = useStrings();
  const navigation = useNavigator();
  return (
    <RowGroup>
      <ListRow
        chevron
        title={t('game')}
        subtitle={t('gameReward', { xp: XP.game })}
        leading={<IconTile glyph={Puzzle} tone="accent" />}
        onPress={() => navigation.navigate('Game')}
      />
    </RowGroup>
  );
}

function TeamLeaderboard({ defaultTeamId }: { defaultTeamId: string }) {
  const t = useStrings();
  const me = useMe();
  const { queries } = useSession();
  const [{ team: teamId = defaultTeamId, week: requestedWeek }, setParams] =
    useParams('Leaderboard');
  const workDate = useToday().data?.workDate;
  // Undefined selects the current week, which is polled and stored on the device.
  const week = workDate && requestedWeek === mondayOf(workDate) ? undefined : requestedWeek;
  const { data, error, refetch, isPlaceholderData } = useScreenQuery({
    ...queries.leaderboard.get.queryOptions({ input: { id: teamId, week } }),
    ...(!week && { ...POLLED, ...KEPT }),
    // Keeps the week stepper mounted while another week loads. The previous rows are not shown.
    placeholderData: keepPreviousData,
  });
  const teams = listTeams(me);

  const toolbar = (
    <>
      {teams.length > 1 && (
        <Segmented
          label={t('team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={(team) => setParams({ team })}
        />
      )}
      {data && (
        <WeekStepper
          value={mondayOf(week ?? data.today)}
          today={workDate ?? data.today}
          onChange={(monday) => setParams({ week: monday })}
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} toolbar={toolbar} onRefresh={refetch}>
      <Loaded query={{ data: isPlaceholderData ? undefined : data, error, refetch }}>
        {(leaderboard) => (
          <>
            <Ranking leaderboard={leaderboard} />
            {isOnPro(me) && !week && <GameLink />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function LeaderboardScreen() {
  const t = useStrings();
  const [defaultTeam] = listTeams(useMe());
  if (defaultTeam) return <TeamLeaderboard defaultTeamId={defaultTeam.id} />;
  return (
    <Screen title={t('title')}>
      <EmptyState icon={Trophy} message={t('noTeam')} />
    </Screen>
  );
}
