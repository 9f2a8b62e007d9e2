import type { WorkingSaturday } from '@standup/contract/saturdays';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useConfirmCalendarChange } from '../calendar/use-confirm-calendar-change.ts';
import { useStrings } from './strings.ts';

interface Props {
  saturday: WorkingSaturday;
  onClose: () => void;
}

export function RemoveSaturdaySheet({ saturday: { id, date, team, location }, onClose }: Props) {
  const t = useStrings();
  const { api } = useSession();
  const confirmChange = useConfirmCalendarChange();

  async function removeSaturdays(options: { includeLater: boolean }) {
    const change = await api.saturdays.remove({ id, ...options });
    await confirmChange(t('removed', { count: change.count }), change);
    onClose();
  }
  const removeOne = useAction(() => removeSaturdays({ includeLater: false }));
  const removeLater = useAction(() => removeSaturdays({ includeLater: true }));

  const footer = (
    <>
      <Button kind="danger" label={t('removeOne')} busy={removeOne.busy} onPress={removeOne.run} />
      <Button
        kind="danger"
        label={t('removeLater')}
        busy={removeLater.busy}
        onPress={removeLater.run}
      />
    </>
  );
  return (
    <Sheet title={formatDate(date, 'full')} onClose={onClose} footer={footer}>
      <Text color="textMuted">
        {t('removeHint', { audience: (team ?? location)?.name ?? t('everyone') })}
      </Text>
    </Sheet>
  );
}
