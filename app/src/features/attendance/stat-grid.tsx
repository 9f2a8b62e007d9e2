import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { ColorName } from '../../ui/tokens.ts';

const MIN_CELL_WIDTH = 64;

export interface Stat {
  label: string;
  value: number;
  color?: ColorName;
}

function StatCell({ label, value, color }: Stat) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} grow>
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
  return (
    <Card>
      <Row wrap gap={16} align="flex-start">
        {groups.map((stats, index) => (
          <Row
            key={index}
            gap={12}
            align="flex-start"
            style={{ flexGrow: 1, flexBasis: stats.length * MIN_CELL_WIDTH }}
          >
            {stats.map((stat) => (
              <StatCell key={stat.label} {...stat} />
            ))}
          </Row>
        ))}
      </Row>
    </Card>
  );
}
