import type { SummaryPerson } from '@standup/contract/summaries';
import {
  type DisplayStatus,
  getDisplayStatus,
  getLeaveFraction,
} from '@standup/domain/attendance-totals';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { radius, tones } from '../../ui/tokens.ts';
import { STATUS_LOOKS } from '../attendance/status-badge.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';

const LEGEND_ORDER = Object.keys(STATUS_LOOKS) as DisplayStatus[];

function getStatusColors(status: DisplayStatus) {
  if (status === 'off') return { ink: 'outline', tint: 'clear' } as const;
  // Late and absent share a tone, so an absence takes the trend chart's solid grey.
  if (status === 'absent') return { ink: 'surface', tint: 'outline' } as const;
  return tones[STATUS_LOOKS[status].tone];
}

interface CellProps {
  /** Undefined for a date outside the summary, which leaves the cell empty. */
  day: SummaryPerson['days'][number] | undefined;
  height: number;
}

export function StatusCell({ day, height }: CellProps) {
  const colors = useColors();
  if (!day) return <View style={{ height }} />;
  const status = getDisplayStatus(day);
  const { ink, tint } = getStatusColors(status);
  const isHalfDay = getLeaveFraction(day) === 0.5;
  return (
    <View style={[styles.cell, { height, backgroundColor: colors[tint] }]}>
      <Icon glyph={STATUS_LOOKS[status].icon} size={isHalfDay ? 12 : 16} color={ink} />
      {isHalfDay && (
        <Text preset="caption" color={ink} allowFontScaling={false}>
          ½
        </Text>
      )}
    </View>
  );
}

/** Names the icons that the days of `people` use. */
export function StatusLegend({ people }: { people: SummaryPerson[] }) {
  const attendance = useAttendanceStrings();
  const colors = useColors();
  const usedStatuses = new Set(people.flatMap(({ days }) => days.map(getDisplayStatus)));
  return (
    <Row aria-hidden wrap gap={12} padding={12} style={styles.legend}>
      {LEGEND_ORDER.filter((status) => usedStatuses.has(status)).map((status) => (
        <Row key={status} gap={4}>
          <View
            style={[
              styles.cell,
              styles.swatch,
              { backgroundColor: colors[getStatusColors(status).tint] },
            ]}
          >
            <Icon glyph={STATUS_LOOKS[status].icon} size={12} color={getStatusColors(status).ink} />
          </View>
          <Text preset="caption" color="textMuted">
            {attendance(status)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { padding: 3 },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
  legend: { rowGap: 4 },
});
