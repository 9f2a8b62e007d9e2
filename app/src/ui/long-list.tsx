import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasurementBoundary } from './measurement-boundary';
import { getRowFocusProps, RowFocusOrder } from './row-focus';
import { useRefreshControl } from './screen.tsx';
import { themedStyles } from './theme.ts';
import { radius } from './tokens.ts';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  /** `grouped` draws the rows as one card with hairlines. `plain` leaves their look to them. */
  look?: 'grouped' | 'plain';
  onRefresh?: () => Promise<unknown>;
}

/** Draws only the rows in view. Put it in a `Screen` with `scroll={false}`. Rows are recycled, so they keep no state. */
export function LongList<Item>({
  items,
  renderRow,
  look = 'grouped',
  onRefresh,
  ...props
}: Props<Item>) {
  const styles = useStyles();
  return (
    <MeasurementBoundary>
      <RowFocusOrder>
        <FlashList
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={useRefreshControl(onRefresh)}
          contentContainerStyle={styles.content}
          {...props}
          data={items}
          renderItem={({ item, index }) => (
            <View
              {...getRowFocusProps(index)}
              style={
                look === 'grouped' && [
                  styles.row,
                  index === 0 && styles.first,
                  index === items.length - 1 && styles.last,
                ]
              }
            >
              {renderRow(item, index)}
            </View>
          )}
        />
      </RowFocusOrder>
    </MeasurementBoundary>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 32 },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
