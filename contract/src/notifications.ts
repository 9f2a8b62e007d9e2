import * as v from 'valibot';
import { byId, id } from './fields.ts';
import { date, done, instant, named, uuid } from './replies.ts';
import { route } from './route.ts';

const notification = v.object({
  id: uuid,
  kind: v.picklist([
    'comment',
    'reminder',
    'nudge',
    'device_time_in_doubt',
    'leave_entered',
    'leave_cancelled',
    'day_corrected',
    'address_changed',
    'setup_link_issued',
    'digest_failed',
  ]),
  /** Who caused it, and whose day or update it concerns. */
  actor: v.nullable(named),
  subject: v.nullable(named),
  /** The subject's current team, or the team whose digest failed. */
  subjectTeamId: v.nullable(uuid),
  date: v.nullable(date),
  /** The subject's update for that date, once there is one that the reader may see. */
  updateId: v.nullable(uuid),
  excerpt: v.nullable(v.string()),
  read: v.boolean(),
  createdAt: instant,
});
export type Notification = v.InferOutput<typeof notification>;

export const notifications = {
  list: route('GET', '/api/notifications', 'Notifications, newest first')
    .input(v.object({ before: v.optional(id) }))
    .output(v.object({ items: v.array(notification), more: v.boolean(), unread: v.number() })),
  markRead: route('POST', '/api/notifications/read', 'Mark one notification read, or all')
    .input(v.object({ id: v.optional(id) }))
    .output(done),
  markCommentsRead: route(
    'POST',
    '/api/updates/{id}/comments/read',
    "Mark one's notifications of an update's comments read",
  )
    .input(byId)
    .output(done),
};
