import { findAdjacentId, findNextUnreadId } from '@standup/domain/reading-order';
import Settings2 from '@lucide/icons/icons/settings-2';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useNavigator, useParams, useSelection } from '../../navigation/hooks.ts';
import { IconButton } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ShortcutHints, useHasKeyboard } from '../../ui/shortcut-hints.tsx';
import { useShortcuts } from '../../ui/use-shortcuts';
import { useStrings as useUpdateStrings } from '../updates/strings.ts';
import { UpdatePanes } from '../updates/update-panes.tsx';
import { BoardGroups } from './board-groups.tsx';
import { listReadingItems } from './reading-items.ts';
import { useStrings } from './strings.ts';
import { TeamSwitcher } from './team-switcher.tsx';
import { useDatedQuery } from './use-dated-query.ts';
import { WorkDateStepper } from './work-date-stepper.tsx';

function BoardShortcutHints() {
  const t = useUpdateStrings();
  return (
    <ShortcutHints labelsByKey={{ j: t('nextUpdate'), k: t('previousUpdate'), e: t('markRead') }} />
  );
}

export function BoardScreen() {
  const t = useStrings();
  const navigation = useNavigator();
  const { queries } = useSession();
  const { ledTeams } = useMe();
  const hasKeyboard = useHasKeyboard();
  const [{ team: teamId = ledTeams[0]?.id ?? '', date }, setParams] = useParams('Board');
  const selection = useSelection('Board', 'update');
  const query = useDatedQuery(
    queries.board.get.queryOptions({ input: { id: teamId, date } }),
    date,
  );

  const readingItems = query.data ? listReadingItems(query.data) : [];
  const nextUnreadId = findNextUnreadId(readingItems, selection.selected);

  function selectAdjacent(step: 1 | -1) {
    const updateId = findAdjacentId(readingItems, selection.selected, step);
    if (updateId) selection.select(updateId);
  }
  useShortcuts({ j: () => selectAdjacent(1), k: () => selectAdjacent(-1) });

  return (
    <UpdatePanes
      selection={selection}
      prompt={t('choose')}
      onNextUnread={nextUnreadId ? () => selection.select(nextUnreadId) : undefined}
    >
      <Screen
        title={ledTeams.find(({ id }) => id === teamId)?.name ?? t('title')}
        actions={
          <>
            <TeamSwitcher
              teams={ledTeams}
              teamId={teamId}
              onChange={(team) => setParams({ team, update: undefined })}
            />
            <IconButton
              label={t('teamSettings')}
              icon={Settings2}
              onPress={() => navigation.navigate('TeamSettings', { team: teamId })}
            />
          </>
        }
        toolbar={
          <WorkDateStepper
            date={date}
            today={query.today}
            onChange={(selectedDate) => setParams({ date: selectedDate, update: undefined })}
          />
        }
        footer={hasKeyboard && readingItems.length > 0 && <BoardShortcutHints />}
        onRefresh={query.refetch}
      >
        <Loaded query={query}>
          {(board) => (
            <BoardGroups board={board} selected={selection.selected} onOpen={selection.select} />
          )}
        </Loaded>
      </Screen>
    </UpdatePanes>
  );
}
