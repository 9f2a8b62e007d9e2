import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('organisation', {
  title: 'Organisation',
  general: 'General',
  name: 'Name',
  timezone: 'Time zone',
  timezoneHint: 'People with a location use its time zone and holidays instead.',
  timeZonesFailed: 'The time zones could not be loaded.',
  posting: 'Posting',
  cutoff: 'On-time cutoff, in minutes',
  cutoffHint: 'Counted from the start of a shift.',
  cutoffExample: 'On a shift that starts at {{start}}, an update is on time until {{deadline}}.',
  allowance: 'Offline allowance, in minutes',
  allowanceHint:
    'An update written offline keeps its time if it arrives within this long. After that, a lead can accept it.',
  plan: 'Plan',
  basic: 'Basic',
  pro: 'Pro',
  basicHint: 'Everything except voice updates and the daily game.',
  proHint: 'Includes voice updates and the daily game.',
  saved: 'Change saved.',
});
