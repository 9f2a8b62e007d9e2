import type { Posting } from '@standup/contract/updates';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../ui/dates.ts';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { StatusBadge } from './status-badge.tsx';
import { useAttendanceStrings } from './strings.ts';

/** On time or late, when it was posted, and when it arrived if that was later. */
export function PostingLine({
  posting: { timing, postedTime: time, synced },
  workDate,
}: {
  posting: Posting;
  workDate: CalendarDate;
}) {
  const t = useAttendanceStrings();
  if (!time) return null;
  const syncedDay = synced && synced.date !== workDate ? `${formatDate(synced.date)} ` : '';
  return (
    <Row wrap style={styles.line}>
      {timing && <StatusBadge status={timing} />}
      <Text preset="secondary" color="textMuted" tabular>
        {synced
          ? t('postedAndSynced', { time, synced: syncedDay + synced.time })
          : t('posted', { time })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%', rowGap: 2 } });
