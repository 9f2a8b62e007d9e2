import { DONE } from '@standup/contract/replies';
import { mayReadUpdate } from '@standup/domain/permissions';
import { signedIn } from '../../http/implement.ts';
import { readableUpdate } from '../updates/service.ts';
import { markNoticesRead } from './service.ts';
import { countUnread, findNotifications, markNotificationsRead } from './store.ts';

const PAGE_SIZE = 50;

export const notifications = {
  list: signedIn.notifications.list.handler(async ({ context: { db, actor }, input }) => {
    const rows = await findNotifications(db, actor.id, input.before, PAGE_SIZE + 1);
    return {
      unread: await countUnread(db, actor.id),
      more: rows.length > PAGE_SIZE,
      items: rows.slice(0, PAGE_SIZE).map(({ update, createdAt, ...notice }) => ({
        ...notice,
        createdAt: createdAt.toISOString(),
        updateId: update && mayReadUpdate(actor, update) ? update.id : null,
      })),
    };
  }),

  markRead: signedIn.notifications.markRead.handler(async ({ context: { db, actor }, input }) => {
    await markNotificationsRead(db, actor.id, input.id);
    return DONE;
  }),

  markCommentsRead: signedIn.notifications.markCommentsRead.handler(async ({ context, input }) => {
    const { userId, workDate } = await readableUpdate(context, input.id);
    await markNoticesRead(context, { kind: 'comment', subjectIds: [userId], date: workDate });
    return DONE;
  }),
};
