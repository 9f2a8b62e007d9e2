import { defineStrings } from '../../ui/define-strings.ts';

export const usePeopleStrings = defineStrings('people', {
  searchPeople: 'Search people',
  noMatches: 'Nobody matches',
  showMore: 'Show more',
});
