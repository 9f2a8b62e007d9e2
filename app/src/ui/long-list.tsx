import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasurementBoundary } from './measurement-boundary';
import { getRowFocusProps, RowFocusOrder } from './focus/row-focus';
import { useRefreshControl } from './screen.tsx';
import { themedStyles } from './theme.ts';
import { radius } from './tokens.ts';

/** FlashList's default on phones. Its default in a browser renders twice as many off-screen rows. */
const DRAW_DISTANCE = 250;
/** FlashList lays out every item on mount, so the others are added after the first paint. */
const INITIAL_ITEM_LIMIT = 50;
/** By default, FlashList fills its viewport two rows at a time, with a layout after each pair. */
const FIRST_LAYOUT_OPTIONS = { initialDrawBatchSize: 12 };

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
  const isTruncated = useDeferredValue(false, items.length > INITIAL_ITEM_LIMIT);
  return (
    <MeasurementBoundary>
      <RowFocusOrder>
        <FlashList
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={useRefreshControl(onRefresh)}
          contentContainerStyle={styles.content}
          drawDistance={DRAW_DISTANCE}
          overrideProps={FIRST_LAYOUT_OPTIONS}
          {...props}
          data={isTruncated ? items.slice(0, INITIAL_ITEM_LIMIT) : items}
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
