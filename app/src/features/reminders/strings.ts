import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('reminders', {
  channelName: 'Reminders',
  title: 'Time for your update',
  beforeDeadline: 'Post by {{time}} to be on time.',
  afterDeadline: 'Post now to be marked present.',
  offer: 'Get a reminder on this phone on working days, until you have posted.',
  turnOn: 'Turn on reminders',
  notNow: 'Not now',
  denied: 'Notifications are off for this app, so reminders appear only inside it.',
  openSettings: 'Open phone settings',
});
