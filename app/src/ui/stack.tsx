import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import type { Space } from './tokens.ts';

interface Props extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap, padding, align, justify, grow, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[
        { gap, padding, alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  gap = 8,
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }) {
  return (
    <Column {...props} align={align} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
