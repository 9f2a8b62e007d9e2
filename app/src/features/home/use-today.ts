import { MINUTE } from '@standup/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';
import { useNow } from '../../data/use-now.ts';
import { useWaitingWrites } from '../../data/use-waiting-writes.ts';
import { homeQuery } from './queries.ts';
import { getToday } from './today.ts';
import { editUpdate, postUpdate, tickFocus } from './writes.ts';

const HOME_WRITE_KINDS = [postUpdate.kind, editUpdate.kind, tickFocus.kind];

/** The user's current day, also while offline. Every screen that needs the date uses this hook. */
export function useToday() {
  const writes = useWaitingWrites(HOME_WRITE_KINDS);
  const now = useNow();
  const { data, error, refetch } = useQuery({
    ...homeQuery(useSession().queries),
    staleTime: MINUTE,
    // The result of `select` keeps its identity while its content is equal.
    select: (home) => getToday(home, writes, now),
  });
  return { data, error, refetch };
}
