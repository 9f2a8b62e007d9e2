import type { ScheduledDay } from '@standup/contract/home';
import { useNow } from '../../data/use-now.ts';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

export function Deadline({ day }: { day: ScheduledDay | undefined }) {
  const t = useStrings();
  const now = useNow();
  if (!day) return null;
  const passed = day.deadline !== null && now > Date.parse(day.deadline);
  return (
    <Text preset="secondary" color={passed ? 'warning' : 'textMuted'} tabular>
      {day.deadline ? t(passed ? 'pastDue' : 'due', { time: day.deadlineTime }) : t('notDue')}
    </Text>
  );
}
