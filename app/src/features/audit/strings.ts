import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('audit', {
  title: 'Audit log',
  zone: 'Times are in {{zone}}',
  search: 'Search the log',
  actor: 'Done by',
  subject: 'About',
  anyone: 'Anyone',
  empty: 'Admin actions will appear here',
  noMatches: 'No entry matches',
  serverCommand: 'Server command',
  byline: '{{actor}} · {{date}}, {{time}}',
});
