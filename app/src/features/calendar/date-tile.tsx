import type { CalendarDate } from '@standup/domain/calendar-date';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../ui/dates.ts';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { radius, tones } from '../../ui/tokens.ts';

export function DateTile({ date, isMuted }: { date: CalendarDate; isMuted: boolean }) {
  const { ink, tint } = tones[isMuted ? 'neutral' : 'accent'];
  const [day, month] = formatDate(date, 'dayMonth').split(/\s/);
  return (
    <Column align="center" style={[styles.tile, { backgroundColor: useColors()[tint] }]}>
      <Text weight="strong" color={ink} tabular>
        {day}
      </Text>
      <Text preset="caption" color={ink} style={styles.month}>
        {month}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 44, padding: 4, borderRadius: radius.control },
  month: { marginTop: -4 },
});
