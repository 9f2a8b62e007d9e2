import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('calendar', {
  historyKept: '{{message}} Days that are already recorded stay as they are.',
  excused_one: '{{message}} 1 absence became a holiday.',
  excused_other: '{{message}} {{count, number}} absences became holidays.',
});
