import type { UserSettings } from '@standup/contract/settings';
import { KEPT } from '../../data/cache.ts';
import { useSession } from '../../data/session.ts';
import { useNow } from '../../data/use-now.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';

export function useSettingsQuery() {
  return useScreenQuery({ ...useSession().queries.settings.get.queryOptions(), ...KEPT });
}

export function useRefreshSettings() {
  const { cache, queries } = useSession();
  return () => cache.invalidateQueries({ queryKey: queries.settings.key() });
}

export function useHasFreshProof({ proofExpiresAt }: UserSettings): boolean {
  return useNow() < Date.parse(proofExpiresAt);
}
