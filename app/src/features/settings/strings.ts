import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('settings', {
  title: 'Settings',
  theme: 'Theme',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  signOut: 'Sign out',
  signOutTitle: 'Sign out and lose unsent work?',
  unsent_one:
    '1 draft or change has not reached the server. Signing out removes it from this device.',
  unsent_other:
    '{{count}} drafts or changes have not reached the server. Signing out removes them from this device.',
});
