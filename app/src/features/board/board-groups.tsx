import type { Board } from '@standup/contract/board';
import { BOARD_GROUPS, type BoardGroup } from '@standup/domain/board-group';
import MessagesSquare from '@lucide/icons/icons/messages-square';
import Users from '@lucide/icons/icons/users';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup, Section } from '../../ui/card.tsx';
import { Icon, IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Column } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { tones } from '../../ui/tokens.ts';
import { DeviceTimesLink } from '../corrections/device-times-link.tsx';
import { NudgeAllButton, NudgeButton } from '../nudges/nudge-buttons.tsx';
import { type Nudges, useNudges } from '../nudges/use-nudges.ts';
import { BoardProgress, GROUP_LOOKS } from './board-progress.tsx';
import { MemberRow } from './member-row.tsx';
import { listReadingItems } from './reading-items.ts';
import { useStrings } from './strings.ts';

interface Props {
  board: Board;
  selected: string | undefined;
  onOpen: (updateId: string) => void;
}

function FeedLink({ board }: { board: Board }) {
  const t = useStrings();
  const navigation = useNavigator();
  const items = listReadingItems(board);
  if (items.length === 0) return null;

  const unreadCount = items.filter(({ isUnread }) => isUnread).length;
  const date = board.date === board.today ? undefined : board.date;
  return (
    <RowGroup>
      <ListRow
        title={t('readAll')}
        subtitle={t('unreadCount', { count: unreadCount })}
        leading={<IconTile glyph={MessagesSquare} tone={unreadCount > 0 ? 'accent' : 'neutral'} />}
        chevron
        onPress={() => navigation.navigate('Feed', { team: board.team.id, date })}
      />
    </RowGroup>
  );
}

function GroupSection({
  board,
  group,
  nudges,
  ...rowProps
}: Props & { group: BoardGroup; nudges: Nudges }) {
  const t = useStrings();
  const { icon, tone } = GROUP_LOOKS[group];
  const rows = board[group];
  return (
    <Section
      title={t(group)}
      count={rows.length}
      leading={<Icon glyph={icon} size={16} color={tones[tone].ink} />}
      action={<NudgeAllButton rows={rows} nudges={nudges} />}
    >
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row) => (
            <MemberRow
              key={row.userId}
              row={row}
              boardDate={board.date}
              action={<NudgeButton row={row} nudges={nudges} />}
              {...rowProps}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function BoardGroups({ board, ...rowProps }: Props) {
  const t = useStrings();
  const nudges = useNudges(board);
  const hasMembers = BOARD_GROUPS.some((group) => board[group].length > 0);

  return (
    <>
      {hasMembers ? (
        <>
          <Column gap={16}>
            <BoardProgress board={board} />
            <FeedLink board={board} />
            <DeviceTimesLink />
          </Column>
          {BOARD_GROUPS.map((group) => (
            <GroupSection key={group} board={board} group={group} nudges={nudges} {...rowProps} />
          ))}
        </>
      ) : (
        <EmptyState icon={Users} message={t(board.date < board.today ? 'nobody' : 'noMembers')} />
      )}
      {board.lead && (
        <Section title={t('lead')}>
          <RowGroup>
            <MemberRow
              row={board.lead}
              boardDate={board.date}
              isLead
              isOwnUpdateDue={board.date === board.today && board.lead.status === 'pending'}
              {...rowProps}
            />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
