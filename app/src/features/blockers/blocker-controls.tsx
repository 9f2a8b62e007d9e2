import type { Blocker } from '@standup/contract/blockers';
import { DAY } from '@standup/domain/time';
import Hourglass from '@lucide/icons/icons/hourglass';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useNow } from '../../data/use-now.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { useDateWords } from '../../ui/dates.ts';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useStrings } from './strings.ts';

const OLD_AFTER = 3 * DAY;

export function BlockerAge({ blocker: { status, raisedAt } }: { blocker: Blocker }) {
  const t = useStrings();
  const words = useDateWords();
  const now = useNow();
  if (status === 'resolved') return <Badge tone="success" label={t('resolved')} />;
  if (!raisedAt) return null;
  const label = t('raised', { ago: words.ago(raisedAt, now) });
  if (now - Date.parse(raisedAt) >= OLD_AFTER)
    return <Badge tone="danger" icon={Hourglass} label={label} />;
  return (
    <Text preset="secondary" color="textFaint">
      {label}
    </Text>
  );
}

export function ResolveButton({ blocker: { id, text, status } }: { blocker: Blocker }) {
  const t = useStrings();
  const { api } = useSession();
  const online = useOnline();
  const toast = useToast();
  // A blocker is listed or counted on most screens, so all that are in view are refreshed.
  const refreshes = [[]];
  const reopen = useAction(() => api.blockers.reopen({ id }), { refreshes });
  const resolve = useAction(() => api.blockers.resolve({ id }), {
    refreshes,
    onDone: () =>
      toast({ message: t('justResolved'), action: { label: t('undo'), onPress: reopen.run } }),
  });
  const [label, action] = status === 'open' ? [t('resolve'), resolve] : [t('reopen'), reopen];
  return (
    <Button
      small
      kind="quiet"
      label={label}
      aria-label={`${label}: ${text}`}
      disabled={!online}
      busy={action.busy}
      onPress={action.run}
    />
  );
}
