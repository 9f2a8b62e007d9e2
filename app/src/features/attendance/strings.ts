import { defineStrings } from '../../ui/define-strings.ts';

export const useAttendanceStrings = defineStrings('attendance', {
  on_time: 'On time',
  late: 'Late',
  present: 'Present',
  absent: 'Absent',
  pending: 'Pending',
  off: 'Off',
  holiday: 'Holiday',
  leave: 'Leave',
  annual: 'Annual leave',
  sick: 'Sick leave',
  unpaid: 'Unpaid leave',
  other: 'Other leave',
  posted: 'Posted {{time}}',
  postedAndSynced: 'Posted {{time}} · synced {{synced}}',
});
