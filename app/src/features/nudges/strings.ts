import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('nudges', {
  nudge: 'Nudge',
  nudgePerson: 'Nudge {{name}}',
  nudgeAll: 'Nudge all',
  nudged: 'Nudged',
  sent_zero: 'Nobody needs a nudge any more',
  sent_one: 'Nudge sent',
  sent_other: '{{count}} nudges sent',
});
