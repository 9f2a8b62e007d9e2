import { skipToken, useQuery } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useDevice } from '../../device/device.ts';
import { useStrings } from './strings.ts';

const PERMISSION_QUERY_KEY = ['reminder-permission'];

/** `permission` is undefined in a browser. On a phone it is read again on each return to the foreground. */
export function useReminderPermission() {
  const t = useStrings();
  const { cache } = useSession();
  const { localReminders } = useDevice();

  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: localReminders
      ? async () => {
          // Requesting and scheduling both need the channel, and both wait for this query.
          await localReminders.createChannel(t('channelName'));
          return localReminders.getPermission();
        }
      : skipToken,
    networkMode: 'always',
  });
  const request = useAction(async () => localReminders?.requestPermission(), {
    onDone: (result) => cache.setQueryData(PERMISSION_QUERY_KEY, result),
  });

  return { permission, requestPermission: request.run };
}
