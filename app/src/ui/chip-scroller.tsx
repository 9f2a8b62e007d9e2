import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

/** One row of chips that scrolls sideways, for a parent with the screen's horizontal padding. */
export function ChipScroller({ label, children }: { label: string; children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      // A mouse needs the scroll bar to move sideways.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the parent's padding, so that the chips scroll to the edge of the screen.
  scroller: { flexGrow: 0, marginHorizontal: -16 },
  content: { gap: 8, paddingHorizontal: 16 },
});
