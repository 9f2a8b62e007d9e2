import { applyUnsentBlockers } from '@standup/domain/unsent-blockers';
import OctagonAlert from '@lucide/icons/icons/octagon-exclamation-point';
import { useSession } from '../../data/session.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { getOwnBlockersQuery } from './queries.ts';
import { useStrings } from './strings.ts';
import type { Today } from './today.ts';

/** Includes the queued updates. A repeated line is no new blocker, so it needs the open ones' text. */
function useOpenBlockerCount({ openBlockers, update, unsentUpdates }: Today): number {
  const hasOpenBlockers = openBlockers > 0;
  const { data } = useScreenQuery({
    ...getOwnBlockersQuery(useSession().queries),
    enabled: hasOpenBlockers,
  });
  const blockers = hasOpenBlockers && data ? data.items : [];
  const { remaining, addedTexts } = applyUnsentBlockers(blockers, update, unsentUpdates);
  const withdrawnCount = blockers.length - remaining.length;
  return Math.max(0, openBlockers - withdrawnCount) + addedTexts.length;
}

export function BlockerCount({ today }: { today: Today }) {
  const t = useStrings();
  const navigation = useNavigator();
  const count = useOpenBlockerCount(today);
  return (
    <RowGroup>
      <ListRow
        title={t('openBlockers', { count })}
        leading={<IconTile glyph={OctagonAlert} tone={count > 0 ? 'danger' : 'neutral'} />}
        chevron
        onPress={() => navigation.navigate('Blockers', { of: 'me' })}
      />
    </RowGroup>
  );
}
