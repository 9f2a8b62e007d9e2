import { useAction } from '../../data/use-action.ts';
import { useToast } from '../../ui/toast.tsx';
import { useAttendanceKeys } from '../attendance/use-attendance-keys.ts';
import { useStrings } from './strings.ts';

/** Runs a request that accepts device times, and reports how many it accepted. */
export function useAcceptAction<Input = void>(
  sendRequest: (input: Input) => Promise<{ acceptedCount: number }>,
) {
  const t = useStrings();
  const toast = useToast();
  return useAction(sendRequest, {
    refreshes: useAttendanceKeys(),
    onDone: ({ acceptedCount }) => toast({ message: t('accepted', { count: acceptedCount }) }),
  });
}
