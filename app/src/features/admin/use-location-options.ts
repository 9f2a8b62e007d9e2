import { useSession } from '../../data/session.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import type { Option } from '../../ui/picker.tsx';

/** The organisation's locations as picker options. The list is empty until it loads. */
export function useLocationOptions(): Option<string>[] {
  const { data } = useScreenQuery(useSession().queries.locations.list.queryOptions());
  return data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
}
