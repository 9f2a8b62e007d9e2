import {
  type CalendarDate,
  datesIn,
  mondayOf,
  monthOf,
  weekOf,
} from '@standup/domain/calendar-date';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import ChevronsLeft from '@lucide/icons/icons/chevrons-left';
import ChevronsRight from '@lucide/icons/icons/chevrons-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button.tsx';
import { formatDate } from './dates.ts';
import { RadioGroup } from './radio-group.tsx';
import { Column, Row } from './stack.tsx';
import { useUiStrings } from './strings.ts';
import { Tappable } from './tappable.tsx';
import { Text } from './text.tsx';
import { MAX_HEADER_TEXT_SCALE, radius, TOUCH_TARGET } from './tokens.ts';

export interface CalendarProps {
  value: CalendarDate | null;
  /** The person's own date, which the device's zone cannot tell. */
  today: CalendarDate;
  allows?: (date: CalendarDate) => boolean;
  onChange: (date: CalendarDate) => void;
}

const DAY_LOOKS = {
  chosen: { ink: 'onAccent', ground: 'accentSolid', pressedGround: 'accentPressed' },
  today: { ink: 'accent', ground: 'accentSoft' },
  plain: { ink: 'text' },
} as const;

function Day({ date, value, today, allows, onChange }: CalendarProps & { date: CalendarDate }) {
  const unchosen = date === today ? DAY_LOOKS.today : DAY_LOOKS.plain;
  const { ink, ...grounds } = date === value ? DAY_LOOKS.chosen : unchosen;
  return (
    <Tappable
      {...grounds}
      role="radio"
      aria-checked={date === value}
      aria-label={formatDate(date, 'full')}
      disabled={allows && !allows(date)}
      onPress={() => onChange(date)}
      style={[styles.cell, styles.day]}
    >
      <Text preset="secondary" weight="medium" color={ink} tabular>
        {Number(date.slice(8))}
      </Text>
    </Tappable>
  );
}

export function Calendar(props: CalendarProps) {
  const t = useUiStrings();
  const [month, setMonth] = useState(monthOf(props.value ?? props.today));
  const turn = (months: number) => () => setMonth(monthOf(month.from, months));

  return (
    <Column gap={4}>
      <Row gap={0}>
        <IconButton label={t('previousYear')} icon={ChevronsLeft} onPress={turn(-12)} />
        <IconButton label={t('previousMonth')} icon={ChevronLeft} onPress={turn(-1)} />
        <Text
          weight="strong"
          center
          grow
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          aria-live="polite"
        >
          {formatDate(month.from, 'month')}
        </Text>
        <IconButton label={t('nextMonth')} icon={ChevronRight} onPress={turn(1)} />
        <IconButton label={t('nextYear')} icon={ChevronsRight} onPress={turn(12)} />
      </Row>
      <Row gap={0} aria-hidden>
        {datesIn(weekOf(month.from)).map((date) => (
          <Text key={date} preset="caption" color="textFaint" center style={styles.cell}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </Row>
      <RadioGroup columnCount={7} label={formatDate(month.from, 'month')} style={styles.days}>
        {datesIn({ from: mondayOf(month.from), to: month.to }).map((date) =>
          date < month.from ? (
            <View key={date} style={styles.cell} />
          ) : (
            <Day key={date} {...props} date={date} />
          ),
        )}
      </RadioGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay put from month to month.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: 6 * TOUCH_TARGET,
  },
  cell: { width: '14.28%' },
  day: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
