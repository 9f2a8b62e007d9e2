import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('holidays', {
  title: 'Holidays',
  country: 'Holiday country',
  region: 'Holiday region',
  noCountry: 'No public holidays',
  noRegion: 'National holidays only',
  chooseRegion: 'Choose a region',
  regionNeeded: 'Many holidays here depend on the region. Without one, they will be missing.',
  countriesFailed: 'The list of countries could not be loaded.',
  retry: 'Retry',

  location: 'Location',
  publicHolidays: 'Public holidays',
  forOrganisation: 'For everyone without a location.',
  forLocation: 'For everyone at {{location}}.',
  chooseCountry: 'Choose a country',
  calendarSaved: 'Public holidays saved.',
  noData:
    'There is no public holiday data for {{calendar}} in {{years}}. Add those holidays yourself.',
  notLoadedYet: 'Public holidays for {{year}} will be added on 1 January {{loadYear}}.',
  empty: 'No holidays in {{year}}',
  upcoming: 'Upcoming',
  past: 'Past',
  publicHoliday: '{{weekday}} · Public holiday',
  manualHoliday: '{{weekday}} · Added for {{audience}}',
  audienceEveryone: 'everyone',
  notObserved: 'Not observed',
  locked: 'Locked',

  add: 'Add holiday',
  name: 'Name',
  date: 'Date',
  appliesTo: 'Applies to',
  everyone: 'Everyone',
  pastDateNotice:
    'This date has passed. Its absences will become holidays, and the streaks they broke will be restored.',
  saturdayNotice: 'Anyone with a working Saturday on this date is still expected to work.',
  added: 'Holiday added.',

  markNotObserved: 'Mark as not observed',
  markObserved: 'Observe this holiday',
  remove: 'Remove holiday',
  becomesWorkingDay:
    'Without this holiday, {{date}} is an ordinary day, and shifts apply as usual.',
  becomesHoliday: 'If you observe this holiday, {{date}} becomes a day off.',
  staysRecorded: '{{date}} has passed, so the attendance recorded for it stays as it is.',
  changed: 'Holiday changed.',
  removed: 'Holiday removed.',
});
