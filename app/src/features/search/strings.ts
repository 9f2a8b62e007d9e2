import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('search', {
  title: 'Search',
  searchUpdates: 'Search updates',
  choose: 'Choose an update to read it',
  person: 'Person',
  anyone: 'Anyone',
  me: 'Only me',
  from: 'From',
  to: 'To',
  fromDate: 'From {{date}}',
  toDate: 'To {{date}}',
  noUpdates: 'Updates will appear here once they are posted',
  noMatches: 'No updates match',
  clearFilters: 'Clear search',
});
