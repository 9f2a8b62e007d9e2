import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/stack.tsx';
import { useTextScale } from '../../ui/use-text-scale';

const MIN_ITEM_WIDTH = 248;

/** Lays out `FilterItem`s side by side, and stacks those that do not fit. */
export function FilterBar({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="flex-start">
      {children}
    </Row>
  );
}

export function FilterItem({ children }: { children: ReactNode }) {
  const flexBasis = MIN_ITEM_WIDTH * useTextScale();
  return <View style={[styles.item, { flexBasis }]}>{children}</View>;
}

const styles = StyleSheet.create({ item: { flexGrow: 1, maxWidth: '100%' } });
