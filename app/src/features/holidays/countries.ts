import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';
import type { Option } from '../../ui/picker.tsx';

export function useCountries() {
  return useQuery(useSession().queries.holidays.countries.queryOptions({ staleTime: Infinity }));
}

/** Picker options for countries or regions, after one whose value is null. */
export function createAreaOptions(
  nullLabel: string,
  areas: { code: string; name: string }[],
): Option<string | null>[] {
  const options = areas.map(({ code, name }) => ({ value: code, label: name }));
  return [{ value: null, label: nullLabel }, ...options];
}
