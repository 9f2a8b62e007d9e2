import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { Row } from '../../ui/stack.tsx';
import { Tappable } from '../../ui/tappable.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET } from '../../ui/tokens.ts';

export const TABLE_MAX_WIDTH = 960;

/** Hidden from screen readers, because each row's label names its values. */
export function TableHeader({ columns }: { columns: { label: string; style: TextStyle }[] }) {
  return (
    <Row aria-hidden style={styles.header}>
      {columns.map(({ label, style }) => (
        <Text key={label} preset="caption" color="textMuted" style={style}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

interface RowProps {
  /** The row's values as a screen reader announces them. Empty ones are omitted. */
  labelParts: (string | null)[];
  selected?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function TableRow({ labelParts, selected, onPress, children }: RowProps) {
  return (
    <Tappable
      aria-label={labelParts.filter(Boolean).join(', ')}
      {...(selected && { ground: 'accentSoft', pressedGround: 'accentSoft', 'aria-current': true })}
      onPress={onPress}
      style={styles.row}
    >
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingBottom: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
});
