import type { TimesheetDay } from '@standup/contract/timesheets';
import { getDisplayStatus } from '@standup/domain/attendance-totals';
import { formatDate, formatShift } from '../../ui/dates.ts';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { StatusBadge } from '../attendance/status-badge.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { useLeaveLabel } from '../attendance/use-leave-label.ts';
import { useTableLayout } from '../attendance/use-table-layout.ts';
import { useStrings } from './strings.ts';
import { TableHeader, TableRow } from './table.tsx';

/** The window width from which the table has room for every column beside the detail pane. */
const ALL_COLUMNS_WIDTH = 1000;

function useColumns() {
  const { textScale, hasAllColumns } = useTableLayout(ALL_COLUMNS_WIDTH);
  const columns = {
    // A date can wrap, so on a phone it leaves the width to the status.
    date: { width: 88 * textScale, maxWidth: '32%' },
    status: { flex: 1, rowGap: 2 },
    shift: { width: 104 * textScale },
    posted: { width: 64 * textScale },
    hours: { minWidth: hasAllColumns ? 52 * textScale : 0, textAlign: 'right' },
  } as const;
  return { columns, hasAllColumns };
}

function useDayNote(day: TimesheetDay): string | null {
  const t = useStrings();
  const formatLeave = useLeaveLabel();
  if (day.corrected) return t('corrected');
  if (day.deviceTimeInDoubt) return t('inDoubt');
  if (day.leave) return formatLeave(day.leave);
  return day.kind === 'working_saturday' ? t('workingSaturday') : day.holidayName;
}

export function DayTableHeader() {
  const t = useStrings();
  const { columns, hasAllColumns } = useColumns();
  const keys = hasAllColumns
    ? (['date', 'status', 'shift', 'posted', 'hours'] as const)
    : (['date', 'status', 'hours'] as const);
  return <TableHeader columns={keys.map((key) => ({ label: t(key), style: columns[key] }))} />;
}

interface Props {
  day: TimesheetDay;
  isToday: boolean;
  selected: boolean;
  onPress: () => void;
}

export function DayRow({ day, isToday, selected, onPress }: Props) {
  const attendance = useAttendanceStrings();
  const { columns, hasAllColumns } = useColumns();
  const note = useDayNote(day);
  const status = getDisplayStatus(day);
  const hours = attendance('hours', { hours: day.hours });
  const dateColor = day.status === 'off' ? 'textFaint' : 'text';

  return (
    <TableRow
      labelParts={[formatDate(day.date), attendance(status), note, hours]}
      selected={selected}
      onPress={onPress}
    >
      <Text
        preset="secondary"
        weight={isToday ? 'strong' : 'medium'}
        color={isToday ? 'accent' : dateColor}
        tabular
        style={columns.date}
      >
        {formatDate(day.date)}
      </Text>
      <Row wrap style={columns.status}>
        <StatusBadge status={status} />
        {note !== null && (
          <Text preset="caption" color="textMuted">
            {note}
          </Text>
        )}
      </Row>
      {hasAllColumns && (
        <>
          <Text preset="secondary" color="textMuted" tabular style={columns.shift}>
            {day.shift && formatShift(day.shift)}
          </Text>
          <Text preset="secondary" color="textMuted" tabular style={columns.posted}>
            {day.postedTime}
          </Text>
        </>
      )}
      <Text
        preset="secondary"
        weight="medium"
        color={day.hours > 0 ? 'text' : 'textFaint'}
        tabular
        style={columns.hours}
      >
        {day.hours > 0 ? hours : '–'}
      </Text>
    </TableRow>
  );
}
