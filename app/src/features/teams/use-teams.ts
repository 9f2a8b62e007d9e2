import type { Team, TeamFilter, TeamPage } from '@standup/contract/teams';
import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { isRefusal } from '../../data/failures.ts';
import { flattenPages, PAGED_BY_ID } from '../../data/pagination.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { isAdmin } from '../../navigation/feature.ts';

const PAGE_SIZE = 50;

/** For an admin, the loaded pages of `teams.list`. It keeps the old rows while `filter` changes. */
export function useTeams({ search = '', missing }: Pick<TeamFilter, 'search' | 'missing'> = {}) {
  const me = useMe();
  return useInfiniteQuery(
    useSession().queries.teams.list.infiniteOptions({
      input: (after: string | undefined) => ({ search, missing, after, limit: PAGE_SIZE }),
      ...PAGED_BY_ID,
      select: flattenPages<Team>,
      placeholderData: keepPreviousData,
      enabled: useDeferredFocus() && isAdmin(me),
    }),
  );
}

/** For an admin, the team with `id`. A team that is in a loaded page is available at once. */
export function useTeam(id: string | null | undefined): Team | undefined {
  const { cache, queries } = useSession();
  const teamId = isAdmin(useMe()) ? id : undefined;

  function findLoadedTeam(): Team | undefined {
    const queryKey = queries.teams.list.key({ type: 'infinite' });
    return cache
      .getQueriesData<InfiniteData<TeamPage>>({ queryKey })
      .flatMap(([, data]) => (data ? flattenPages(data) : []))
      .find((team) => team.id === teamId);
  }

  const { data, error } = useScreenQuery({
    ...queries.teams.get.queryOptions({ input: teamId ? { id: teamId } : skipToken }),
    initialData: findLoadedTeam,
  });
  return isRefusal(error) ? undefined : data;
}

/** The name of a team that the user leads, or of any team for an admin. */
export function useTeamName(id: string | null | undefined): string | undefined {
  const ledTeam = useMe().ledTeams.find((team) => team.id === id);
  const otherTeam = useTeam(ledTeam ? undefined : id);
  return (ledTeam ?? otherTeam)?.name;
}
