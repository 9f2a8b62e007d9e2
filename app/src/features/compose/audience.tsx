import Lock from '@lucide/icons/icons/lock';
import Users from '@lucide/icons/icons/users';
import { useEffect } from 'react';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

/** Says who will read the update. One that is posted keeps the audience that it had then. */
export function Audience({ shared }: { shared: boolean | undefined }) {
  const t = useStrings();
  const { cache, queries } = useSession();
  const { id, team } = useMe();
  const isShared = shared ?? team?.shares;

  // The lead may have turned sharing on a moment ago.
  useEffect(() => {
    void cache.invalidateQueries({ queryKey: queries.me.key() });
  }, [cache, queries]);

  function readers() {
    if (!team) return t('readByNobody');
    if (isShared) return t('readByTeam', { team: team.name });
    if (!team.lead) return t('readByFutureLead', { team: team.name });
    return team.lead.id === id ? t('readByNobody') : t('readByLead', { lead: team.lead.name });
  }

  return (
    <Row>
      <Icon glyph={isShared ? Users : Lock} size={14} color="textFaint" />
      <Text preset="secondary" color="textFaint">
        {readers()}
      </Text>
    </Row>
  );
}
