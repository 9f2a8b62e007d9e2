import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('updates', {
  title: 'Update',
  yours: 'Your update',
  finished: 'Finished',
  next: 'Next',
  blockers: 'Blockers',
  nothing: 'Nothing listed',
  noBlockers: 'No blockers',
  edit: 'Edit',
  markRead: 'Mark read',
  unread: 'Not read yet',
  read: 'Read',
  edited_since_read: 'Edited since read',
  viaVoice: 'Drafted by voice',
  editWaiting: 'Your edit is waiting to send.',
  otherText: 'Also written on another device',
  comments: 'Comments',
  noComments: 'No comments yet',
  addComment: 'Add a comment',
  commentsNeedConnection: 'Commenting needs a connection',
  send: 'Send comment',
});
