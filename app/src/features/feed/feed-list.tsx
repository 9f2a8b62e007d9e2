import type { FlashListRef } from '@shopify/flash-list';
import type { Feed } from '@standup/contract/feed';
import type { Update } from '@standup/contract/updates';
import { findAdjacentId, findNextUnreadId } from '@standup/domain/reading-order';
import CheckCheck from '@lucide/icons/icons/check-check';
import MessagesSquare from '@lucide/icons/icons/messages-square';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../data/reachability.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { LongList } from '../../ui/long-list.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useReducedMotion } from '../../ui/use-reduced-motion.ts';
import { useShortcuts } from '../../ui/use-shortcuts';
import { isUnreadByViewer, useMarkRead } from '../updates/use-mark-read.ts';
import { FeedCard } from './feed-card.tsx';
import { useStrings } from './strings.ts';

/** Renders a few cards ahead, so that scrolling to the next one uses measured heights. */
const DRAW_DISTANCE = 1200;

interface Props {
  feed: Feed;
  isUnreadOnly: boolean;
  onRefresh: () => Promise<unknown>;
}

export function FeedList({ feed, isUnreadOnly, onRefresh }: Props) {
  const t = useStrings();
  const navigation = useNavigator();
  const markRead = useMarkRead();
  const isOnline = useOnline();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Update>>(null);
  const [selectedId, setSelectedId] = useState<string>();
  // The unread filter keeps updates marked here, so that the list does not shift during reading.
  const [markedIds, setMarkedIds] = useState<string[]>([]);

  const updates = feed.items.filter(
    (update) => !isUnreadOnly || isUnreadByViewer(update) || markedIds.includes(update.id),
  );
  const readingItems = updates.map((update) => ({
    id: update.id,
    isUnread: isUnreadByViewer(update),
  }));
  const current = updates.find(({ id }) => id === selectedId) ?? updates[0];

  function selectUpdate(updateId: string | undefined) {
    const index = updates.findIndex(({ id }) => id === updateId);
    if (index === -1) return;
    setSelectedId(updateId);
    void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  function markReadAndAdvance(update: Update) {
    if (isUnreadByViewer(update)) {
      markRead.run(update);
      setMarkedIds([...markedIds, update.id]);
    }
    selectUpdate(findNextUnreadId(readingItems, update.id));
  }

  function openUpdate({ id }: Update) {
    navigation.navigate('Update', { id });
  }

  useShortcuts({
    j: () => selectUpdate(findAdjacentId(readingItems, current?.id, 1)),
    k: () => selectUpdate(findAdjacentId(readingItems, current?.id, -1)),
    e: () => current && isOnline && markReadAndAdvance(current),
    c: () => current && openUpdate(current),
  });

  if (feed.items.length === 0) return <EmptyState icon={MessagesSquare} message={t('noUpdates')} />;
  if (!current) return <EmptyState icon={CheckCheck} tone="success" message={t('allRead')} />;
  return (
    <LongList
      ref={listRef}
      look="plain"
      drawDistance={DRAW_DISTANCE}
      items={updates}
      keyExtractor={({ id }) => id}
      onRefresh={onRefresh}
      renderRow={(update) => (
        <View style={styles.row}>
          <FeedCard
            update={update}
            feedDate={feed.date}
            isCurrent={update.id === current.id}
            hasNextUnread={findNextUnreadId(readingItems, update.id) !== undefined}
            onMarkRead={() => markReadAndAdvance(update)}
            onOpen={() => openUpdate(update)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 12 } });
