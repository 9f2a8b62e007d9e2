import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('feed', {
  title: 'Team feed',
  filter: 'Show',
  all: 'All',
  unread: 'Unread',
  noUpdates: 'No updates for this day',
  allRead: 'You have read every update',
  comments_zero: 'Comment',
  comments_one: '1 comment',
  comments_other: '{{count}} comments',
  comment: 'Comment',
  toggleUnread: 'Unread only',
});
