import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Column } from './stack.tsx';
import { useLayout } from './use-layout.ts';

/** True inside a column that has a phone's width in every window. */
export const IsInNarrowColumnContext = createContext(false);

/** Full-width buttons on a phone, and a right-aligned row elsewhere. The main one comes first. */
export function ButtonGroup({ style, children }: { style?: ViewStyle; children: ReactNode }) {
  const isInNarrowColumn = use(IsInNarrowColumnContext);
  const isRow = useLayout().twoPanes && !isInNarrowColumn;
  return (
    <Column gap={8} style={[isRow && styles.row, style]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
