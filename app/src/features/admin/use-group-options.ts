import { useSession } from '../../data/session.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import type { Option } from '../../ui/picker.tsx';

function createOption({ id, name }: { id: string; name: string }): Option<string> {
  return { value: id, label: name };
}

/** The organisation's teams and locations as picker options. Each list is empty until it loads. */
export function useGroupOptions() {
  const { queries } = useSession();
  const teams = useScreenQuery(queries.teams.list.queryOptions()).data?.items ?? [];
  const locations = useScreenQuery(queries.locations.list.queryOptions()).data?.items ?? [];
  return {
    teams,
    teamOptions: teams.map(createOption),
    locationOptions: locations.map(createOption),
  };
}
