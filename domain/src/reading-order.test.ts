import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findAdjacentId, findNextUnreadId } from './reading-order.ts';

function createItems(unreadFlags) {
  return unreadFlags.map((isUnread, index) => ({ id: String(index), isUnread }));
}

test('marking and advancing from any item reaches every unread item', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1 }), fc.nat(), (unreadFlags, startIndex) => {
      const items = createItems(unreadFlags);
      let currentId = String(startIndex % items.length);
      while (currentId !== undefined) {
        items[currentId].isUnread = false;
        currentId = findNextUnreadId(items, currentId);
      }
      expect(items.filter(({ isUnread }) => isUnread)).toEqual([]);
    }),
  );
});

test('a later unread item comes before an earlier one', () => {
  expect(findNextUnreadId(createItems([true, true, false, true]), '1')).toBe('3');
});

test('the only unread item has no next one', () => {
  expect(findNextUnreadId(createItems([false, true]), '1')).toBeUndefined();
});

test('stepping without a selection starts at the first item', () => {
  expect(findAdjacentId(createItems([true, true]), undefined, -1)).toBe('0');
});

test('stepping stops at the last item', () => {
  expect(findAdjacentId(createItems([true, true]), '1', 1)).toBeUndefined();
});
