import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/stack.tsx';

/** Lays out `FilterItem`s side by side, and stacks those that do not fit. */
export function FilterBar({ children }: { children: ReactNode }) {
  return <Row wrap>{children}</Row>;
}

export function FilterItem({ children }: { children: ReactNode }) {
  return <View style={styles.item}>{children}</View>;
}

const styles = StyleSheet.create({ item: { flexGrow: 1, flexBasis: 248, maxWidth: '100%' } });
