import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('blockers', {
  title: 'Blockers',
  whose: 'Whose blockers',
  mine: 'Mine',
  open_one: '1 open blocker',
  open_other: '{{count}} open blockers',
  none: 'No open blockers',
  choose: 'Choose a blocker to see its update',
  resolve: 'Resolve',
  reopen: 'Reopen',
  resolved: 'Resolved',
  justResolved: 'Blocker resolved',
  undo: 'Undo',
  raised: 'Raised {{ago}}',
});
