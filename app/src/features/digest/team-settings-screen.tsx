import type { Me } from '@standup/contract/me';
import { Loaded } from '../../data/loaded.tsx';
import CloudOff from '@lucide/icons/icons/cloud-off';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useParams } from '../../navigation/hooks.ts';
import { RowGroup, Section } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Notice } from '../../ui/states.tsx';
import { SwitchRow } from '../../ui/toggles.tsx';
import { TeamSwitcher } from '../board/team-switcher.tsx';
import { DigestSection } from './digest-section.tsx';
import { useStrings } from './strings.ts';

function SharingSection({ team }: { team: Me['ledTeams'][number] }) {
  const t = useStrings();
  const { api, queries } = useSession();
  const isOnline = useOnline();
  const setSharing = useAction((shares: boolean) => api.feed.setSharing({ id: team.id, shares }), {
    refreshes: [queries.me.key(), queries.digest.key()],
  });
  return (
    <Section title={t('sharing')}>
      <RowGroup>
        <SwitchRow
          title={t('share')}
          subtitle={t('shareHint')}
          value={team.shares}
          disabled={!isOnline}
          onChange={setSharing.run}
        />
      </RowGroup>
    </Section>
  );
}

export function TeamSettingsScreen() {
  const t = useStrings();
  const { queries } = useSession();
  const { ledTeams } = useMe();
  const isOnline = useOnline();
  const [{ team: teamId = ledTeams[0]?.id ?? '' }, setParams] = useParams('TeamSettings');
  const team = ledTeams.find(({ id }) => id === teamId);
  const query = useScreenQuery(queries.digest.get.queryOptions({ input: { id: teamId } }));

  return (
    <Screen
      title={t('title')}
      subtitle={team?.name}
      actions={
        <TeamSwitcher teams={ledTeams} teamId={teamId} onChange={(id) => setParams({ team: id })} />
      }
      onRefresh={query.refetch}
    >
      {!isOnline && <Notice icon={CloudOff} message={t('needsConnection')} />}
      {team && <SharingSection team={team} />}
      <Loaded query={query}>
        {(settings) => team && <DigestSection team={team} settings={settings} />}
      </Loaded>
    </Screen>
  );
}
