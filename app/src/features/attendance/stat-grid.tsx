import type { ViewStyle } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { ColorName } from '../../ui/tokens.ts';
import { useTextScale } from '../../ui/use-text-scale';

const MIN_CELL_WIDTH = 52;
/** Fixed, so that the columns of a wrapped list line up. */
const WRAPPED_CELL_WIDTH = 68;
const CELL_GAP = 12;
/** Above this, a group no longer fits one row on a phone, so all cells wrap as one list. */
const MAX_GROUPED_TEXT_SCALE = 1.2;

export interface Stat {
  label: string;
  value: number;
  color?: ColorName;
}

function StatCell({ label, value, color, style }: Stat & { style: ViewStyle }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text preset="heading" color={value === 0 ? 'textFaint' : color} tabular>
        {value}
      </Text>
      <Text preset="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

/** Each group is one row on a phone. Groups share a row where it is wide enough. */
export function StatGrid({ groups }: { groups: Stat[][] }) {
  const textScale = useTextScale();
  const minCellWidth = MIN_CELL_WIDTH * textScale;
  const isGrouped = textScale <= MAX_GROUPED_TEXT_SCALE;
  const rows = isGrouped ? groups : [groups.flat()];
  const cellStyle = isGrouped
    ? { flex: 1, minWidth: minCellWidth }
    : { width: WRAPPED_CELL_WIDTH * textScale };
  return (
    <Card>
      <Row wrap gap={16} align="flex-start">
        {rows.map((stats, index) => (
          <Row
            key={index}
            wrap
            gap={CELL_GAP}
            align="flex-start"
            style={{
              flexGrow: 1,
              flexShrink: 1,
              flexBasis: stats.length * (minCellWidth + CELL_GAP),
            }}
          >
            {stats.map((stat) => (
              <StatCell key={stat.label} {...stat} style={cellStyle} />
            ))}
          </Row>
        ))}
      </Row>
    </Card>
  );
}
