export interface ReadingItem {
  id: string;
  isUnread: boolean;
}

/** The first unread item after `currentId`. The search wraps around and skips the current item. */
export function findNextUnreadId(items: ReadingItem[], currentId: string | undefined) {
  const currentIndex = items.findIndex(({ id }) => id === currentId);
  const candidates = [...items.slice(currentIndex + 1), ...items];
  return candidates.find(({ id, isUnread }) => isUnread && id !== currentId)?.id;
}

/** The item `step` positions from `currentId`, or the first item when `currentId` is not listed. */
export function findAdjacentId(items: ReadingItem[], currentId: string | undefined, step: 1 | -1) {
  const currentIndex = items.findIndex(({ id }) => id === currentId);
  return items[currentIndex === -1 ? 0 : currentIndex + step]?.id;
}
