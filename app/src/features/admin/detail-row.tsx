import { StyleSheet } from 'react-native';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row wrap gap={0} justify="space-between" style={styles.row}>
      <Text preset="secondary" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  label: { paddingRight: 16 },
  value: { maxWidth: '100%' },
});
