import { MINUTE } from '@standup/domain/time';
import Lock from '@lucide/icons/icons/lock';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useNow } from '../../data/use-now.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';
import { useAccessAction, useAccessQuery } from './use-access.ts';

/** Renders nothing unless the user's sign-in is locked. */
export function LockNotice({ userId, name }: { userId: string; name: string }) {
  const t = useStrings();
  const now = useNow();
  const isOnline = useOnline();
  const { invitations } = useSession().api;
  const lockedUntil = useAccessQuery(userId).data?.lockedUntil;
  const unlock = useAccessAction(() => invitations.unlock({ id: userId }), t('unlocked', { name }));
  const lockMinutes = lockedUntil ? Math.ceil((Date.parse(lockedUntil) - now) / MINUTE) : 0;
  if (lockMinutes <= 0) return null;

  return (
    <Notice tone="warning" icon={Lock} message={t('lockedFor', { count: lockMinutes })}>
      <Button
        small
        ground="surface"
        label={t('unlock')}
        disabled={!isOnline}
        busy={unlock.busy}
        onPress={unlock.run}
      />
    </Notice>
  );
}
