import { defineStrings } from '../ui/define-strings.ts';

export const useStrings = defineStrings('shell', {
  appName: 'Standup',
  pageTitle: '{{title}} · Standup',
  mainNavigation: 'Main',
  offline: 'Offline – changes will sync',
  crashed: 'This screen ran into a problem. Your drafts and unsent changes are safe.',
  retry: 'Retry',
  home: 'Home',
  tasks: 'Tasks',
  team: 'Team',
  leaderboard: 'Leaderboard',
  assistant: 'Assistant',
  more: 'More',
  admin: 'Admin',
  blockers: 'Blockers',
  notifications: 'Notifications',
  settings: 'Settings',
});
