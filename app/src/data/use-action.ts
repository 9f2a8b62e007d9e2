import { type QueryKey, useMutation } from '@tanstack/react-query';
import { useToast } from '../ui/toast.tsx';
import { useSession } from './session.ts';
import { useDataStrings, useFailureMessage } from './strings.ts';
import { isRefusal } from './failures.ts';

interface Options<Input, Reply> {
  /** The queries that it makes stale. It counts as pending until those in view are fresh again. */
  refreshes?: QueryKey[];
  onDone?(reply: Reply, input: Input): void;
}

/** Something done with one press. A failure shows as a toast, with Retry where that could help. */
export function useAction<Reply, Input = void>(
  act: (input: Input) => Promise<Reply>,
  { refreshes = [], onDone }: Options<Input, Reply> = {},
) {
  const t = useDataStrings();
  const { cache } = useSession();
  const toast = useToast();
  const messageFor = useFailureMessage();

  const { mutate, isPending } = useMutation<Reply, Error, Input>({
    mutationFn: (input) => act(input),
    async onSuccess(reply, input) {
      await Promise.all(refreshes.map((queryKey) => cache.invalidateQueries({ queryKey })));
      onDone?.(reply, input);
    },
    onError(error, input) {
      const action = isRefusal(error)
        ? undefined
        : { label: t('retry'), onPress: () => mutate(input) };
      toast({ message: messageFor(error), failed: true, action });
    },
  });
  return { run: mutate, busy: isPending };
}
