import type { CalendarChange } from '@standup/contract/calendar';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { useStrings } from './strings.ts';

/** Like `useConfirmChange`, for an edit whose dates may already have day records. */
export function useConfirmCalendarChange() {
  const t = useStrings();
  const confirmChange = useConfirmChange();
  return (message: string, change: CalendarChange & { excusedCount?: number }): Promise<void> => {
    if (change.excusedCount)
      return confirmChange(t('excused', { message, count: change.excusedCount }));
    if (change.appliesFrom === null) return confirmChange(t('historyKept', { message }));
    return confirmChange(message, change);
  };
}
