import type { Notification } from '@standup/contract/notifications';
import Bell from '@lucide/icons/icons/bell';
import { useMe } from '../../data/use-me.ts';
import { useNow } from '../../data/use-now.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { UnreadDot } from '../../ui/badge.tsx';
import { formatDate, useDateWords } from '../../ui/dates.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

function getTitleKey({ kind, actor, subject }: Notification, viewerId: string) {
  const isAboutViewer = subject?.id === viewerId;
  const isAboutActor = subject?.id === actor?.id;
  if (kind === 'comment' && !isAboutViewer)
    return isAboutActor ? 'commentByAuthor' : 'commentElsewhere';
  if ((kind === 'leave_entered' || kind === 'leave_cancelled') && !isAboutActor) {
    return isAboutViewer ? (`${kind}_for_you` as const) : (`${kind}_for_subject` as const);
  }
  return kind;
}

export function NotificationRow({
  notification,
  selected,
  onPress,
}: {
  notification: Notification;
  selected: boolean;
  onPress: () => void;
}) {
  const t = useStrings();
  const words = useDateWords();
  const me = useMe();
  const now = useNow();
  const { actor, subject, date, excerpt, read, createdAt } = notification;
  const title = t(getTitleKey(notification, me.id), {
    actor: actor?.name ?? t('server'),
    subject: subject?.name,
    date: date && formatDate(date),
  });

  return (
    <ListRow
      compact
      title={title}
      titleColor={read ? 'textMuted' : 'text'}
      leading={actor ? <Avatar name={actor.name} /> : <IconTile glyph={Bell} />}
      selected={selected}
      onPress={onPress}
      style={{ alignItems: 'flex-start' }}
    >
      {excerpt !== null && (
        <Text preset="secondary" color="textMuted" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
      <Row justify="space-between" style={{ paddingTop: 4 }}>
        <Text preset="caption" color="textFaint">
          {words.ago(createdAt, now)}
        </Text>
        {!read && <UnreadDot label={t('unread')} />}
      </Row>
    </ListRow>
  );
}
