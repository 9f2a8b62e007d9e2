import type { Update } from '@standup/contract/updates';
import type { CalendarDate } from '@standup/domain/calendar-date';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';
import { useAcceptAction } from './use-accept-action.ts';

export function AcceptDeviceTimeNotice({ userId, date }: { userId: string; date: CalendarDate }) {
  const t = useStrings();
  const { api } = useSession();
  const isOnline = useOnline();
  const accept = useAcceptAction(() => api.corrections.acceptDeviceTime({ userId, date }));
  return (
    <Notice tone="warning" icon={CloudUpload} message={t('inDoubt')}>
      <Button
        small
        ground="surface"
        label={t('acceptDeviceTime')}
        disabled={!isOnline}
        busy={accept.busy}
        onPress={accept.run}
      />
    </Notice>
  );
}

/** Renders nothing unless the viewer can accept the device time of `update`. */
export function DeviceTimeNotice({
  update,
}: {
  update: Pick<Update, 'author' | 'workDate' | 'deviceTimeInDoubt'>;
}) {
  const day = { userId: update.author.id, date: update.workDate };
  const isInDoubt = update.deviceTimeInDoubt === true;
  const { data } = useScreenQuery({
    ...useSession().queries.timesheets.getDay.queryOptions({ input: day }),
    enabled: isInDoubt,
  });
  return isInDoubt && data?.can.acceptDeviceTime ? <AcceptDeviceTimeNotice {...day} /> : null;
}
