import { MINUTE } from '@standup/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';
import { useNow } from '../../data/use-now.ts';
import { useOutbox } from '../../data/use-waiting-writes.ts';
import { homeQuery } from './queries.ts';
import { getToday } from './today.ts';

/** The person's day, right even when offline. Any screen that needs "today" takes it from here. */
export function useToday() {
  const { data, error, refetch } = useQuery({
    ...homeQuery(useSession().queries),
    staleTime: MINUTE,
  });
  const waiting = useOutbox();
  const now = useNow();
  return { data: data && getToday(data, waiting, now), error, refetch };
}
