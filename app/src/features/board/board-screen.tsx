import type { Board } from '@standup/contract/board';
import { BOARD_GROUPS } from '@standup/domain/board-group';
import { keepPreviousData } from '@tanstack/react-query';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { KEPT } from '../../data/cache.ts';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { useParams, useSelection } from '../../navigation/hooks.ts';
import { IconButton } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { DateStepper } from '../../ui/date-pickers.tsx';
import { Icon } from '../../ui/icon.tsx';
import { PickerSheet } from '../../ui/picker.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { tones } from '../../ui/tokens.ts';
import { UpdatePanes } from '../updates/update-panes.tsx';
import { BoardProgress, GROUP_LOOKS } from './board-progress.tsx';
import { MemberRow } from './member-row.tsx';
import { useStrings } from './strings.ts';

function Groups({
  board,
  selected,
  onOpen,
}: {
  board: Board;
  selected: string | undefined;
  onOpen: (updateId: string) => void;
}) {
  const t = useStrings();
  const rowProps = { boardDate: board.date, selected, onOpen };
  const isEmpty = BOARD_GROUPS.every((group) => board[group].length === 0);

  return (
    <>
      {isEmpty ? (
        <EmptyState icon={Users} message={t('nobody')} />
      ) : (
        <BoardProgress board={board} />
      )}
      {!isEmpty &&
        BOARD_GROUPS.map((group) => {
          const { icon, tone } = GROUP_LOOKS[group];
          return (
            <Section
              key={group}
              title={t(group)}
              count={board[group].length}
              leading={<Icon glyph={icon} size={16} color={tones[tone].ink} />}
            >
              {board[group].length > 0 && (
                <RowGroup>
                  {board[group].map((row) => (
                    <MemberRow key={row.userId} row={row} {...rowProps} />
                  ))}
                </RowGroup>
              )}
            </Section>
          );
        })}
      {board.lead && (
        <Section title={t('lead')}>
          <RowGroup>
            <MemberRow row={board.lead} isLead {...rowProps} />
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function BoardScreen() {
  const t = useStrings();
  const { queries } = useSession();
  const { ledTeams } = useMe();
  const [{ team: teamId = ledTeams[0]?.id ?? '', date }, setParams] = useParams('Board');
  const selection = useSelection('Board', 'update');
  const [switching, setSwitching] = useState(false);
  const query = useScreenQuery({
    ...queries.board.get.queryOptions({ input: { id: teamId, date } }),
    ...POLLED,
    ...(!date && KEPT),
    // Only to keep the date stepper in place: another day's rows are never shown.
    placeholderData: keepPreviousData,
  });
  const today = query.data?.today;

  return (
    <UpdatePanes selection={selection} prompt={t('choose')}>
      <Screen
        title={ledTeams.find(({ id }) => id === teamId)?.name ?? t('title')}
        actions={
          ledTeams.length > 1 && (
            <IconButton
              label={t('switchTeam')}
              icon={ChevronsUpDown}
              onPress={() => setSwitching(true)}
            />
          )
        }
        toolbar={
          today !== undefined && (
            <DateStepper
              value={date ?? today}
              today={today}
              onChange={(chosen) =>
                setParams({ date: chosen === today ? undefined : chosen, update: undefined })
              }
            />
          )
        }
        onRefresh={query.refetch}
      >
        <Loaded
          query={{
            data: query.isPlaceholderData ? undefined : query.data,
            error: query.error,
            refetch: query.refetch,
          }}
        >
          {(board) => (
            <Groups board={board} selected={selection.selected} onOpen={selection.select} />
          )}
        </Loaded>
      </Screen>
      {switching && (
        <PickerSheet
          title={t('switchTeam')}
          options={ledTeams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={(team) => setParams({ team, update: undefined })}
          onClose={() => setSwitching(false)}
        />
      )}
    </UpdatePanes>
  );
}
