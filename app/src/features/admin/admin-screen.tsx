import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { Screen } from '../../ui/screen.tsx';
import { AdminLinks } from './admin-links.tsx';
import { Checklist } from './checklist.tsx';
import { Flags } from './flags.tsx';
import { useAdminStrings } from './strings.ts';

export function AdminScreen() {
  const t = useAdminStrings();
  const { organisation } = useMe();
  const query = useScreenQuery(useSession().queries.organisation.overview.queryOptions());
  const isAwaitingOverview = query.isPending && !query.isPaused;
  return (
    <Screen title={t('title')} overline={organisation.name} onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ checklist, flags }) => (
          <>
            <Checklist checklist={checklist} />
            <Flags flags={flags} />
          </>
        )}
      </Loaded>
      {/* Waits for the sections above, so that a link does not move under a finger. */}
      {!isAwaitingOverview && <AdminLinks counts={query.data?.counts} />}
    </Screen>
  );
}
