import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { useToast } from '../../ui/toast.tsx';

export function useAccessQuery(userId: string) {
  const { getAccess } = useSession().queries.invitations;
  return useScreenQuery({ ...getAccess.queryOptions({ input: { id: userId } }), ...POLLED });
}

export function useAccessAction(sendRequest: () => Promise<unknown>, successMessage: string) {
  const { queries } = useSession();
  const showToast = useToast();
  return useAction(sendRequest, {
    refreshes: [queries.invitations.key(), queries.audit.key()],
    onDone: () => showToast({ message: successMessage }),
  });
}
