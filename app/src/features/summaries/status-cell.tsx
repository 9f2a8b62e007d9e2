import type { SummaryPerson } from '@standup/contract/summaries';
import { type DisplayStatus, getDisplayStatus } from '@standup/domain/attendance-totals';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { radius, tones } from '../../ui/tokens.ts';
import { STATUS_LOOKS } from '../attendance/status-badge.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';

const LEGEND_ORDER = Object.keys(STATUS_LOOKS) as DisplayStatus[];

/** A day off has no tint, so that working days stand out. */
function getStatusColors(status: DisplayStatus) {
  return status === 'off'
    ? ({ ink: 'outline', tint: 'clear' } as const)
    : tones[STATUS_LOOKS[status].tone];
}

/** An undefined `status`, for a date outside the summary, leaves the cell empty. */
export function StatusCell({
  status,
  height,
}: {
  status: DisplayStatus | undefined;
  height: number;
}) {
  const colors = useColors();
  if (!status) return <View style={{ height }} />;
  const { ink, tint } = getStatusColors(status);
  return (
    <View style={[styles.cell, { height, backgroundColor: colors[tint] }]}>
      <Icon glyph={STATUS_LOOKS[status].icon} size={16} color={ink} />
    </View>
  );
}

/** Names the icons that the days of `people` use. */
export function StatusLegend({ people }: { people: SummaryPerson[] }) {
  const attendance = useAttendanceStrings();
  const usedStatuses = new Set(people.flatMap(({ days }) => days.map(getDisplayStatus)));
  return (
    <Row aria-hidden wrap gap={12} padding={12} style={styles.legend}>
      {LEGEND_ORDER.filter((status) => usedStatuses.has(status)).map((status) => (
        <Row key={status} gap={4}>
          <Icon glyph={STATUS_LOOKS[status].icon} size={14} color={getStatusColors(status).ink} />
          <Text preset="caption" color="textMuted">
            {attendance(status)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.badge },
  legend: { rowGap: 4 },
});
