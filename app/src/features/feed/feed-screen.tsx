import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useParams } from '../../navigation/hooks.ts';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { ShortcutHints, useHasKeyboard } from '../../ui/shortcut-hints.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { useShortcuts } from '../../ui/use-shortcuts';
import { TeamSwitcher } from '../board/team-switcher.tsx';
import { useDatedQuery } from '../board/use-dated-query.ts';
import { WorkDateStepper } from '../board/work-date-stepper.tsx';
import { useStrings as useUpdateStrings } from '../updates/strings.ts';
import { isUnreadByViewer } from '../updates/use-mark-read.ts';
import { FeedList } from './feed-list.tsx';
import { listFeedTeams } from './feed-teams.ts';
import { useStrings } from './strings.ts';

function FeedShortcutHints({ isLead }: { isLead: boolean }) {
  const t = useStrings();
  const updateStrings = useUpdateStrings();
  const labelsByKey = {
    j: updateStrings('nextUpdate'),
    k: updateStrings('previousUpdate'),
    c: t('comment'),
    ...(isLead && { e: updateStrings('markReadAndNext'), u: t('toggleUnread') }),
  };
  return <ShortcutHints labelsByKey={labelsByKey} />;
}

export function FeedScreen() {
  const t = useStrings();
  const me = useMe();
  const { queries } = useSession();
  const hasKeyboard = useHasKeyboard();
  const teams = listFeedTeams(me);
  const [{ team: teamId = teams[0]?.id ?? '', date, filter }, setParams] = useParams('Feed');
  const query = useDatedQuery(queries.feed.get.queryOptions({ input: { id: teamId, date } }), date);

  const isLead = me.ledTeams.some(({ id }) => id === teamId);
  const isUnreadOnly = isLead && filter === 'unread';
  useShortcuts({ u: () => setParams({ filter: isUnreadOnly ? 'all' : 'unread' }) });

  const updates = query.data?.items;
  const toolbar = (
    <Row wrap>
      <Column style={{ flexGrow: 2, flexBasis: 200 }}>
        <WorkDateStepper
          date={date}
          today={query.today}
          onChange={(selectedDate) => setParams({ date: selectedDate })}
        />
      </Column>
      {isLead && (
        <Column style={{ flexGrow: 1, flexBasis: 144 }}>
          <Segmented
            label={t('filter')}
            options={[
              { value: 'all', label: t('all'), count: updates?.length },
              {
                value: 'unread',
                label: t('unread'),
                count: updates?.filter(isUnreadByViewer).length,
              },
            ]}
            value={isUnreadOnly ? 'unread' : 'all'}
            onChange={(selectedFilter) => setParams({ filter: selectedFilter })}
          />
        </Column>
      )}
    </Row>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={teams.find(({ id }) => id === teamId)?.name}
      actions={
        <TeamSwitcher teams={teams} teamId={teamId} onChange={(team) => setParams({ team })} />
      }
      toolbar={toolbar}
      footer={hasKeyboard && !!updates?.length && <FeedShortcutHints isLead={isLead} />}
      scroll={false}
    >
      <Loaded query={query} inset>
        {(feed) => (
          <FeedList
            key={`${teamId}/${feed.date}/${isUnreadOnly}`}
            feed={feed}
            isUnreadOnly={isUnreadOnly}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
