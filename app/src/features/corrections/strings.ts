import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('corrections', {
  inDoubt:
    'This update synced late. Accept the device time to count it from when it was submitted.',
  acceptDeviceTime: 'Accept device time',
  accept: 'Accept',
  acceptFor: 'Accept: {{name}}, {{date}}',
  acceptAll: 'Accept all {{count}}',
  acceptAllTitle: 'Accept {{count}} device times?',
  acceptAllMessage:
    'Each update will count from when it was submitted, with its timing, XP and streak. This cannot be undone.',
  accepted_zero: 'Already accepted',
  accepted_one: 'Device time accepted',
  accepted_other: '{{count}} device times accepted',
  deviceTimes: 'Device times',
  deviceTimesIntro:
    'These updates waited on a device for longer than the offline allowance, as they do after an outage. They count as late or absent until you accept them.',
  toReview_zero: 'No device times to review',
  toReview_one: '1 device time to review',
  toReview_other: '{{count}} device times to review',
  oldestShown: 'Showing the oldest {{count}}',
  submitted: 'Submitted {{date}}, {{time}}',
  received: 'Received {{date}}, {{time}}',

  correctTitle: 'Correct {{date}}',
  status: 'Status',
  hours: 'Hours',
  reason: 'Reason',
  reasonHint: '{{name}} will see this. It also goes in the audit log and the CSV.',
  noXp: 'Correcting to present gives no XP and does not mend a streak.',
  saveCorrection: 'Save correction',
  correctionSaved: 'Day corrected',

  lockTitle: 'Attendance lock',
  notLocked: 'Nothing is locked',
  lockedThrough: 'Locked up to {{date}}',
  lockIntro: 'Locked statuses and hours cannot change, so an export stays true to what was paid.',
  beforeLocking: 'Before you lock',
  reviewTimesheets: 'Review the timesheets',
  lockDate: 'Lock up to and including',
  lockDateHint: 'Days have closed for everyone up to {{date}}.',
  lock: 'Lock attendance',
  unlockAfter: 'Unlock after this date',
  unlockAll: 'Unlock everything',
  unlock: 'Unlock',
  unlockTitle: 'Unlock attendance?',
  unlockMessage:
    'Days that were already exported for payroll can then change. The audit log records this.',
});
