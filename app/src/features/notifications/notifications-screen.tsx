import type { Notification } from '@standup/contract/notifications';
import { useInfiniteQuery } from '@tanstack/react-query';
import Bell from '@lucide/icons/icons/bell';
import { Loaded } from '../../data/loaded.tsx';
import { flattenPages, PAGED_BY_ID } from '../../data/pagination.ts';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { useAction } from '../../data/use-action.ts';
import { POLLED } from '../../data/use-screen-query.ts';
import { useSelection } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { UpdatePanes } from '../updates/update-panes.tsx';
import { NotificationRow } from './notification-row.tsx';
import { useStrings } from './strings.ts';
import { useOpenNotification } from './use-open-notification.ts';

export function NotificationsScreen() {
  const t = useStrings();
  const { api, queries } = useSession();
  const online = useOnline();
  const selection = useSelection('Notifications', 'update');
  const openNotification = useOpenNotification(selection.select);
  const query = useInfiniteQuery(
    queries.notifications.list.infiniteOptions({
      input: (before: string | undefined) => ({ before }),
      ...PAGED_BY_ID,
      enabled: useDeferredFocus(),
      ...POLLED,
    }),
  );
  const markRead = useAction((id: string | undefined) => api.notifications.markRead({ id }), {
    refreshes: [queries.notifications.key(), queries.home.key()],
  });

  function handlePress(notification: Notification) {
    if (!notification.read && online) markRead.run(notification.id);
    openNotification(notification);
  }

  return (
    <UpdatePanes selection={selection} prompt={t('choose')}>
      <Screen title={t('title')} onRefresh={query.refetch}>
        <Loaded query={query}>
          {(data) => {
            const items = flattenPages(data);
            const count = data.pages[0]?.unread ?? 0;
            if (items.length === 0) return <EmptyState icon={Bell} message={t('none')} />;
            return (
              <Section
                title={t('unreadCount', { count })}
                action={
                  <Button
                    small
                    kind="quiet"
                    label={t('markAllRead')}
                    disabled={count === 0 || !online}
                    onPress={() => markRead.run(undefined)}
                    style={{ marginHorizontal: -12 }}
                  />
                }
              >
                <RowGroup>
                  {items.map((item) => (
                    <NotificationRow
                      key={item.id}
                      notification={item}
                      selected={item.updateId === selection.selected}
                      onPress={() => handlePress(item)}
                    />
                  ))}
                </RowGroup>
                {query.hasNextPage && (
                  <Button
                    label={t('older')}
                    busy={query.isFetchingNextPage}
                    onPress={() => void query.fetchNextPage()}
                  />
                )}
              </Section>
            );
          }}
        </Loaded>
      </Screen>
    </UpdatePanes>
  );
}
