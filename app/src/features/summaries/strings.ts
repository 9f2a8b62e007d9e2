import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('summaries', {
  title: 'Weekly summary',
  onTime: 'On time',
  late: 'Late',
  missed: 'Missed',
  leave: 'Leave',
  hours: 'Hours',
  xp: 'XP',
  focusDone: 'Focus done',
  focusCarried: 'Focus carried',
  days: 'Day by day',
  noDays: 'No attendance in this week',
  trend: 'On time over eight weeks',
  trendWeek: 'Week of {{date}}: {{onTime}} on time, {{late}} late, {{missed}} missed',
  percentage: '{{percentage}}%',
  blockers: 'Blockers that week',
  noBlockers: 'No blockers were open',
  open: 'Open',
  resolvedOn: 'Resolved {{date}}',
  raisedOn: 'Raised {{date}}',
  copy: 'Copy',
  textPerson:
    '- {{name}}: {{onTime}} on time, {{late}} late, {{missed}} missed, {{leave}} leave, {{hours}} h',
});
