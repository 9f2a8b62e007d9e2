import type { ScheduleChange } from '@standup/contract/organisation';
import { useSession } from '../../data/session.ts';
import { formatDate } from '../../ui/dates.ts';
import { useToast } from '../../ui/toast.tsx';
import { useAdminStrings } from './strings.ts';

/** Returns a function that refetches stale data, then shows `message` and `appliesFrom` in a toast. */
export function useConfirmChange() {
  const t = useAdminStrings();
  const { cache } = useSession();
  const showToast = useToast();

  return async function confirmChange(message: string, change?: ScheduleChange): Promise<void> {
    // An admin change can affect any query, including the admin's own role and schedule.
    await cache.invalidateQueries();
    const date = change?.appliesFrom && formatDate(change.appliesFrom, 'long');
    showToast({ message: date ? t('appliesFrom', { message, date }) : message });
  };
}
