import { type AttendanceTotals, sumDecimals } from '@standup/domain/attendance-totals';
import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import Lock from '@lucide/icons/icons/lock';
import type { ReactNode } from 'react';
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

/** Shows the sum of `totals`. */
export function TotalsGrid({ totals }: { totals: AttendanceTotals[] }) {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  const stats = [
    { label: t('hours'), value: sumDecimals(totals.map(({ hours }) => hours)) },
    ...DAY_COUNT_KEYS.map((key) => ({
      label: attendance(key),
      value: sumDecimals(totals.map((item) => item[key])),
    })),
  ];
  return <StatGrid groups={[stats.slice(0, 3), stats.slice(3)]} />;
}

interface Props {
  range: DateRange;
  lockedThrough: CalendarDate | null;
  /** The figures. */
  children: ReactNode;
}

export function TimesheetTotals({ range, lockedThrough, children }: Props) {
  const t = useStrings();
  return (
    <Column gap={8}>
      <OfflineNotice />
      {children}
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
