import type { PersonTotals } from '@standup/contract/timesheets';
import { Avatar } from '../../ui/avatar.tsx';
import { joinDetails } from '../../ui/bidi.ts';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { useTableLayout } from '../attendance/use-table-layout.ts';
import { useStrings } from './strings.ts';
import { TableHeader, TableRow } from './table.tsx';
import { DAY_COUNT_KEYS } from './totals.tsx';

const COMPACT_COUNT_KEYS = ['present', 'late', 'absent', 'leave'] as const;

function useColumns() {
  const { textScale, hasAllColumns } = useTableLayout();
  const columns = {
    person: { flex: 1 },
    count: { width: 68 * textScale, textAlign: 'right' },
    hours: { minWidth: hasAllColumns ? 88 * textScale : 0, textAlign: 'right' },
  } as const;
  return { columns, hasAllColumns };
}

export function TotalsTableHeader() {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  const { columns, hasAllColumns } = useColumns();
  const countKeys = hasAllColumns ? DAY_COUNT_KEYS : [];
  return (
    <TableHeader
      columns={[
        { label: t('person'), style: columns.person },
        ...countKeys.map((key) => ({ label: attendance(key), style: columns.count })),
        { label: t('hours'), style: columns.hours },
      ]}
    />
  );
}

export function PersonTotalsRow({
  person,
  onPress,
}: {
  person: PersonTotals;
  onPress: () => void;
}) {
  const t = useStrings();
  const { columns, hasAllColumns } = useColumns();
  const { name, employeeId, teamNames, totals } = person;
  const hours = useAttendanceStrings()('hours', { hours: totals.hours });
  const counts = COMPACT_COUNT_KEYS.filter((key) => key === 'present' || totals[key] > 0).map(
    (key) => t(`${key}Days`, { count: totals[key] }),
  );
  const subtitle = joinDetails(hasAllColumns ? [employeeId, ...teamNames] : counts);

  return (
    <TableRow labelParts={[name, ...counts, hours]} onPress={onPress}>
      <Row gap={12} style={columns.person}>
        <Avatar name={name} size={32} />
        <Column grow>
          <Text weight="medium" numberOfLines={1}>
            {name}
          </Text>
          {subtitle !== '' && (
            <Text preset="caption" color="textMuted" numberOfLines={hasAllColumns ? 1 : undefined}>
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
      {hasAllColumns &&
        DAY_COUNT_KEYS.map((key) => (
          <Text
            key={key}
            preset="secondary"
            color={totals[key] > 0 ? 'text' : 'textFaint'}
            tabular
            style={columns.count}
          >
            {totals[key] > 0 ? totals[key] : '–'}
          </Text>
        ))}
      <Text preset="secondary" weight="strong" tabular style={columns.hours}>
        {hours}
      </Text>
    </TableRow>
  );
}
