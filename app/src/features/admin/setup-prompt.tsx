import ListChecks from '@lucide/icons/icons/list-checks';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { isAdmin } from '../../navigation/feature.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup } from '../../ui/card.tsx';
import { defineStrings } from '../../ui/define-strings.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';

// Separate from Admin's strings, which would otherwise join Home's bundle.
const useStrings = defineStrings('setupPrompt', {
  title: 'Set up {{name}}',
  hint: 'Add your teams and people',
});

function FirstAdminPrompt() {
  const t = useStrings();
  const me = useMe();
  const navigation = useNavigator();
  const { overview } = useSession().queries.organisation;
  const { data } = useScreenQuery(overview.queryOptions());
  if (!data || data.checklist.people) return null;

  return (
    <RowGroup>
      <ListRow
        chevron
        title={t('title', { name: me.organisation.name })}
        subtitle={t('hint')}
        leading={<IconTile glyph={ListChecks} tone="accent" />}
        onPress={() => navigation.navigate('Admin')}
      />
    </RowGroup>
  );
}

/** Leads the first admin from Home to the checklist, until someone else has an account. */
export function SetupPrompt() {
  const me = useMe();
  return isAdmin(me) && me.team === null && <FirstAdminPrompt />;
}
