import type { QueryKey } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';

/** The queries that go stale when leave, a correction, a device time or the lock changes. */
export function useAttendanceKeys(): QueryKey[] {
  const { home, board, updates, timesheets, summaries, leave, corrections } = useSession().queries;
  return [
    home.key(),
    board.key(),
    updates.key(),
    timesheets.key(),
    summaries.key(),
    leave.key(),
    corrections.key(),
  ];
}

export function useRefreshAttendance(): () => Promise<unknown> {
  const { cache } = useSession();
  const queryKeys = useAttendanceKeys();
  return () => Promise.all(queryKeys.map((queryKey) => cache.invalidateQueries({ queryKey })));
}
