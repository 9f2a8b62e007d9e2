import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('locations', {
  title: 'Locations',
  choose: 'Choose a location to see its details',
  empty:
    "No locations. Add one for an office whose time zone or holidays differ from the organisation's.",
  add: 'New location',
  editTitle: 'Edit location',
  create: 'Add location',
  name: 'Name',
  timezone: 'Time zone',
  holidays: 'Public holidays',
  noHolidays: 'None',
  created: '{{name}} added.',
  saved: 'Change saved.',
});
