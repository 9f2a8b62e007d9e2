import { defineStrings } from '../../ui/define-strings.ts';

export const useShiftStrings = defineStrings('shifts', {
  workingDays: 'Working days',
  noWorkingDays: 'With no working days, no update is ever expected.',
  start: 'Start',
  end: 'End',
  dayStart: '{{day}} start',
  dayEnd: '{{day}} end',
  endsNextDay: 'Ends the next day',
  differentHours: 'Different hours each day',
  weeklyShift: 'Weekly shift',
  setShift: 'Set shift',
  shiftFor: 'Shift for {{name}}',
  replacesShifts: 'This replaces the current weekly shift of each of them.',
  saved_zero: 'Nobody to set a shift for.',
  saved_one: 'Shift saved.',
  saved_other: 'Shift saved for {{count, number}} people.',
});
