import type { Inputs } from '@standup/contract';
import { useSession } from '../../data/session.ts';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { useShiftStrings } from './strings.ts';

export function useSaveShifts() {
  const t = useShiftStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();

  return async function saveShifts(input: Inputs['shifts']['set']): Promise<void> {
    const change = await api.shifts.set(input);
    await confirmChange(t('saved', { count: change.peopleCount }), change);
  };
}
