import type { Summary } from '@standup/contract/summaries';
import { countExpectedPosts, getOnTimePercentage } from '@standup/domain/attendance-totals';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Column, Row } from '../../ui/stack.tsx';
import { Tappable } from '../../ui/tappable.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';
import { useTextScale } from '../../ui/use-text-scale';
import { useStrings } from './strings.ts';

const MAX_BAR_HEIGHT = 96;
/** With large text, the weeks wrap onto a second row. */
const MIN_WEEK_WIDTH = 33;

/** From the bottom of a bar to its top. */
const SEGMENTS = [
  { key: 'onTime', color: 'successSolid' },
  { key: 'late', color: 'warningSolid' },
  { key: 'missed', color: 'outline' },
] as const;

interface BarProps {
  counts: Summary['trend'][number];
  heightPerPost: number;
  selected: boolean;
  onPress: () => void;
}

function WeekBar({ counts, heightPerPost, selected, onPress }: BarProps) {
  const t = useStrings();
  const colors = useColors();
  const date = formatDate(counts.week, 'dayMonth');
  const minWidth = MIN_WEEK_WIDTH * useTextScale();
  const percentage = getOnTimePercentage(counts);
  return (
    <Tappable
      aria-label={t('trendWeek', { ...counts, date })}
      aria-current={selected}
      onPress={onPress}
      style={[styles.week, { minWidth }]}
    >
      <Text preset="caption" color={selected ? 'text' : 'textFaint'}>
        {percentage === null ? '–' : t('percentage', { percentage })}
      </Text>
      <Column gap={2} style={styles.bar}>
        {SEGMENTS.filter(({ key }) => counts[key] > 0).map(({ key, color }) => (
          <View
            key={key}
            style={[
              styles.segment,
              { height: counts[key] * heightPerPost, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </Column>
      <Text
        preset="caption"
        color={selected ? 'accent' : 'textFaint'}
        weight={selected ? 'strong' : undefined}
        center
      >
        {date.replace(' ', '\n')}
      </Text>
    </Tappable>
  );
}

/** Stacked bars of posts per week. Pressing one opens that week. */
export function TrendChart({
  trend,
  onOpenWeek,
}: Pick<Summary, 'trend'> & { onOpenWeek: (week: CalendarDate) => void }) {
  const t = useStrings();
  const colors = useColors();
  const heightPerPost = MAX_BAR_HEIGHT / Math.max(1, ...trend.map(countExpectedPosts));
  return (
    <RowGroup>
      <Row wrap gap={0} padding={8} align="stretch">
        {trend.map((counts, index) => (
          <WeekBar
            key={counts.week}
            counts={counts}
            heightPerPost={heightPerPost}
            selected={index === trend.length - 1}
            onPress={() => onOpenWeek(counts.week)}
          />
        ))}
      </Row>
      <Row aria-hidden wrap gap={12} padding={12}>
        {SEGMENTS.map(({ key, color }) => (
          <Row key={key} gap={4}>
            <View style={[styles.segment, styles.swatch, { backgroundColor: colors[color] }]} />
            <Text preset="caption" color="textMuted">
              {t(key)}
            </Text>
          </Row>
        ))}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  week: {
    flex: 1,
    gap: 4,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  bar: { width: 20, flexDirection: 'column-reverse' },
  segment: { minHeight: 3, borderRadius: 3 },
  swatch: { width: 10, height: 10 },
});
