import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import { useNavigator } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { isUpdateDue, type Today } from '../home/today.ts';
import { useStrings } from './strings.ts';

/** Opens the next working day's draft. Renders nothing while today's update is due. */
export function NextDraftButton({ today }: { today: Today }) {
  const t = useStrings();
  const navigation = useNavigator();
  const nextDay = today.schedule.find(({ date, shift }) => date > today.workDate && shift);
  if (!nextDay || isUpdateDue(today)) return null;
  return (
    <Button
      small
      kind="quiet"
      icon={CalendarPlus}
      label={t('startNextDraft')}
      onPress={() => navigation.navigate('Compose', { date: nextDay.date })}
      style={{ marginBottom: -8 }}
    />
  );
}
