import type { SummaryPerson } from '@standup/contract/summaries';
import { getDisplayStatus } from '@standup/domain/attendance-totals';
import { type CalendarDate, datesIn, weekOf } from '@standup/domain/calendar-date';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Column, Row } from '../../ui/stack.tsx';
import { Tappable } from '../../ui/tappable.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, TOUCH_TARGET } from '../../ui/tokens.ts';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { useTableLayout } from '../attendance/use-table-layout.ts';
import { StatusCell, StatusLegend } from './status-cell.tsx';
import { useStrings } from './strings.ts';

const TOTAL_KEYS = ['hours', 'xp', 'focusDone', 'focusCarried'] as const;

/** Where a name and the days do not fit side by side, the days wrap below it. */
const MIN_NAME_WIDTH = 72;
const TOTAL_COLUMN_WIDTH = 56;

/** The window width that seven short weekday names need. */
const WEEKDAY_NAMES_WIDTH = 280;

/** About the rows that a phone shows before scrolling. The others render after the first paint. */
export const INITIAL_ROW_COUNT = 8;

interface WeekProps {
  week: CalendarDate;
  today: CalendarDate;
}

function findDay({ days }: SummaryPerson, date: CalendarDate) {
  return days.find((day) => day.date === date);
}

function DateHeading({
  date,
  today,
  compact,
}: {
  date: CalendarDate;
  today: CalendarDate;
  compact?: boolean;
}) {
  const color = date === today ? 'accent' : 'textFaint';
  return (
    <Column align="center">
      <Text preset="caption" color={color} numberOfLines={1}>
        {formatDate(date, compact ? 'weekdayInitial' : 'weekdayShort')}
      </Text>
      <Text preset="label" color={date === today ? 'accent' : 'textMuted'} tabular>
        {Number(date.slice(8))}
      </Text>
    </Column>
  );
}

/** One person's seven days. Each opens that day of the timesheet. */
export function PersonWeek({
  person,
  week,
  today,
  onOpenDay,
}: WeekProps & { person: SummaryPerson; onOpenDay: (date: CalendarDate) => void }) {
  const attendance = useAttendanceStrings();
  const isCompact = !useTableLayout(WEEKDAY_NAMES_WIDTH).hasAllColumns;
  return (
    <RowGroup>
      <Row gap={0} padding={8}>
        {datesIn(weekOf(week)).map((date) => {
          const day = findDay(person, date);
          return (
            <Tappable
              key={date}
              aria-label={[formatDate(date), day && attendance(getDisplayStatus(day))]
                .filter(Boolean)
                .join(', ')}
              disabled={!day}
              onPress={() => onOpenDay(date)}
              style={styles.day}
            >
              <DateHeading date={date} today={today} compact={isCompact} />
              <StatusCell day={day} height={36} />
            </Tappable>
          );
        })}
      </Row>
      <StatusLegend people={[person]} />
    </RowGroup>
  );
}

interface CellsProps {
  week: CalendarDate;
  name?: ReactNode;
  renderDay: (date: CalendarDate) => ReactNode;
  renderTotal: (key: (typeof TOTAL_KEYS)[number]) => ReactNode;
}

/** The columns that the header and the members' rows share. */
function GridCells({ week, name, renderDay, renderTotal }: CellsProps) {
  const { textScale, hasAllColumns } = useTableLayout();
  return (
    <>
      <Row grow style={{ minWidth: MIN_NAME_WIDTH * textScale }}>
        {name}
      </Row>
      <Row gap={4} style={styles.days}>
        {datesIn(weekOf(week)).map((date) => (
          <Column key={date} grow>
            {renderDay(date)}
          </Column>
        ))}
      </Row>
      {hasAllColumns &&
        TOTAL_KEYS.map((key) => (
          <View key={key} style={{ width: TOTAL_COLUMN_WIDTH * textScale }}>
            {renderTotal(key)}
          </View>
        ))}
    </>
  );
}

interface MemberRowProps {
  person: SummaryPerson;
  week: CalendarDate;
  onPress: () => void;
}

function MemberRow({ person, week, onPress }: MemberRowProps) {
  const attendance = useAttendanceStrings();
  const { hasAllColumns } = useTableLayout();
  const dayLabels = person.days.map(
    (day) => `${formatDate(day.date, 'weekdayShort')} ${attendance(getDisplayStatus(day))}`,
  );
  const name = (
    <>
      {hasAllColumns && <Avatar name={person.name} size={28} />}
      <Text preset={hasAllColumns ? 'secondary' : 'label'} weight="medium" numberOfLines={2} grow>
        {person.name}
      </Text>
    </>
  );
  return (
    <Tappable
      aria-label={[person.name, ...dayLabels].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <GridCells
        week={week}
        name={name}
        renderDay={(date) => <StatusCell day={findDay(person, date)} height={28} />}
        renderTotal={(key) => (
          <Text preset="secondary" tabular style={styles.total}>
            {person.totals[key]}
          </Text>
        )}
      />
    </Tappable>
  );
}

/** People by days. A row opens that member's summary. */
export function TeamGrid({
  people,
  week,
  today,
  onOpenPerson,
}: WeekProps & { people: SummaryPerson[]; onOpenPerson: (userId: string) => void }) {
  const t = useStrings();
  const { hasAllColumns } = useTableLayout();
  const rowCount = useDeferredValue(people.length, INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <GridCells
          week={week}
          renderDay={(date) => <DateHeading date={date} today={today} compact={!hasAllColumns} />}
          renderTotal={(key) => (
            <Text preset="caption" color="textMuted" style={styles.total}>
              {t(key)}
            </Text>
          )}
        />
      </View>
      {people.slice(0, rowCount).map((person) => (
        <MemberRow
          key={person.id}
          person={person}
          week={week}
          onPress={() => onOpenPerson(person.id)}
        />
      ))}
      <StatusLegend people={people} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  days: { flex: 2.2, minWidth: 176 },
  total: { textAlign: 'right' },
  day: { flex: 1, gap: 4, padding: 4, borderRadius: radius.control },
});
