import { type AttendanceTotals, sumDecimals } from '@standup/domain/attendance-totals';
import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { OfflineNotice } from '../attendance/offline-notice.tsx';
import { StatGrid } from '../attendance/stat-grid.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { useStrings } from './strings.ts';

export const DAY_COUNT_KEYS = ['present', 'late', 'absent', 'leave', 'holiday'] as const;

interface Props {
  /** The totals to add up, or null while only some of them are loaded. */
  totals: AttendanceTotals[] | null;
  range: DateRange;
  lockedThrough: CalendarDate | null;
}

export function TimesheetTotals({ totals, range, lockedThrough }: Props) {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  const stats = totals && [
    { label: t('hours'), value: sumDecimals(totals.map(({ hours }) => hours)) },
    ...DAY_COUNT_KEYS.map((key) => ({
      label: attendance(key),
      value: sumDecimals(totals.map((item) => item[key])),
    })),
  ];

  return (
    <Column gap={8}>
      <OfflineNotice />
      {stats && <StatGrid groups={[stats.slice(0, 3), stats.slice(3)]} />}
      <Row wrap justify="space-between" style={styles.notes}>
        <Text preset="caption" color="textFaint">
          {t('scheduledHours')}
        </Text>
        {lockedThrough !== null && lockedThrough >= range.from && (
          <Badge
            icon={Lock}
            label={t('lockedThrough', { date: formatDate(lockedThrough, 'withYear') })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: 4 } });
