import type { BoardRow } from '@standup/contract/board';
import type { CalendarDate } from '@standup/domain/calendar-date';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import OctagonAlert from '@lucide/icons/icons/octagon-exclamation-point';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../data/use-now.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge, UnreadDot } from '../../ui/badge.tsx';
import { formatDate } from '../../ui/dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { getDayParams } from '../timesheets/day-params.ts';
import { useStrings } from './strings.ts';

function useSummary({
  update,
  status,
  leave,
  holidayName,
  deadline,
  deadlineTime,
}: BoardRow): string {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  const now = useNow();
  if (update) return update.firstLine;
  if (status === 'present') return t('markedPresent');
  if (status === 'leave') return attendance(leave?.kind ?? 'leave');
  if (status === 'holiday') return holidayName ?? attendance('holiday');
  if (status === 'off' || !deadline) return t('dayOff');
  return t(now > Date.parse(deadline) ? 'pastDue' : 'due', { time: deadlineTime });
}

interface Props {
  row: BoardRow;
  boardDate: CalendarDate;
  isLead?: boolean;
  /** Makes the row open Compose. */
  isOwnUpdateDue?: boolean;
  selected: string | undefined;
  onOpen: (updateId: string) => void;
  /** Shown at the end of a row that has no post. */
  action?: ReactNode;
}

/** Opens the member's update, or without one their day, where a lead can enter leave or correct it. */
export function MemberRow({
  row,
  boardDate,
  isLead,
  isOwnUpdateDue,
  selected,
  onOpen,
  action,
}: Props) {
  const t = useStrings();
  const navigation = useNavigator();
  const summary = useSummary(row);
  const { userId, name, update, postedTime, synced, workDate } = row;
  const readState = isLead ? undefined : update?.readState;

  const badges = [
    workDate !== boardDate && <Badge key="date" label={formatDate(workDate)} />,
    !!update?.openBlockers && (
      <Badge
        key="blockers"
        tone="danger"
        icon={OctagonAlert}
        label={t('blockers', { count: update.openBlockers })}
      />
    ),
    readState === 'edited_since_read' && <Badge key="edited" tone="accent" label={t(readState)} />,
    synced && (
      <Badge
        key="synced"
        tone={row.deviceTimeInDoubt ? 'warning' : 'neutral'}
        icon={CloudUpload}
        label={t('synced', synced)}
      />
    ),
  ].filter(Boolean);

  const trailing = postedTime !== null && (
    <Column gap={4} align="flex-end" style={{ alignSelf: 'flex-start', paddingTop: 4 }}>
      <Text preset="caption" color="textMuted" tabular>
        {postedTime}
      </Text>
      {readState === 'read' && (
        <Text preset="caption" color="textFaint">
          {t('read')}
        </Text>
      )}
      {readState && readState !== 'read' && <UnreadDot label={t('unread')} />}
    </Column>
  );

  function handlePress() {
    if (update) onOpen(update.id);
    else if (isOwnUpdateDue) navigation.navigate('Compose');
    else navigation.push('PersonTimesheet', getDayParams(userId, workDate));
  }

  return (
    <Row gap={0}>
      <ListRow
        oneLine={update !== null}
        title={name}
        subtitle={summary}
        leading={<Avatar name={name} />}
        trailing={trailing}
        selected={update !== null && update.id === selected}
        onPress={handlePress}
        style={styles.summary}
      >
        {badges.length > 0 && (
          <Row wrap gap={4} style={{ paddingTop: 4 }}>
            {badges}
          </Row>
        )}
      </ListRow>
      {postedTime === null && action}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
