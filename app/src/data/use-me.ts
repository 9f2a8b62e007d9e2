import type { Me } from '@standup/contract/me';
import { MINUTE } from '@standup/domain/time';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { KEPT } from './cache.ts';
import { useSession } from './session.ts';

export const MeContext = createContext<Me | null>(null);

/** The shell watches this once, so that a new role or plan reaches every screen. */
export function useWatchedMe(): Me {
  const { queries, account } = useSession();
  return (
    useQuery({ ...queries.me.get.queryOptions(), ...KEPT, refetchInterval: MINUTE }).data ??
    account.me
  );
}

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('This screen needs someone to be signed in');
  return me;
}
