import type { Update } from '@standup/contract/updates';
import type { CalendarDate } from '@standup/domain/calendar-date';
import CheckCheck from '@lucide/icons/icons/check-check';
import MessageSquare from '@lucide/icons/icons/message-square';
import { useOnline } from '../../data/reachability.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge, UnreadDot } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, Divider } from '../../ui/card.tsx';
import { formatDate } from '../../ui/dates.ts';
import { useHasKeyboard } from '../../ui/shortcut-hints.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { PostingLine } from '../attendance/posting-line.tsx';
import { CommentRow } from '../updates/comments.tsx';
import { useStrings as useUpdateStrings } from '../updates/strings.ts';
import { BlockersSection, FinishedSection, NextSection } from '../updates/update-sections.tsx';
import { ReadStateBadge } from '../updates/update-status.tsx';
import { isUnreadByViewer } from '../updates/use-mark-read.ts';
import { useStrings } from './strings.ts';

const VISIBLE_COMMENT_COUNT = 2;

interface Props {
  update: Update;
  feedDate: CalendarDate;
  /** Whether keyboard shortcuts act on this card. */
  isCurrent: boolean;
  hasNextUnread: boolean;
  onMarkRead: () => void;
  onOpen: () => void;
}

function CardHeader({ update, feedDate }: Pick<Props, 'update' | 'feedDate'>) {
  const t = useStrings();
  const { author, workDate } = update;
  const readState = update.can.markRead ? update.readState : null;
  return (
    <Row gap={12}>
      <Avatar name={author.name} />
      <Column grow gap={2}>
        <Text weight="strong" headingLevel={2} numberOfLines={2}>
          {author.name}
        </Text>
        <PostingLine posting={update} workDate={workDate} />
      </Column>
      <Column gap={4} align="flex-end">
        {workDate !== feedDate && <Badge label={formatDate(workDate)} />}
        {readState === 'unread' && <UnreadDot label={t('unread')} />}
        {readState && readState !== 'unread' && <ReadStateBadge readState={readState} />}
      </Column>
    </Row>
  );
}

export function FeedCard({
  update,
  feedDate,
  isCurrent,
  hasNextUnread,
  onMarkRead,
  onOpen,
}: Props) {
  const t = useStrings();
  const updateStrings = useUpdateStrings();
  const colors = useColors();
  const isOnline = useOnline();
  const isHighlighted = useHasKeyboard() && isCurrent;
  const { comments } = update;

  return (
    <Card
      role="article"
      aria-label={update.author.name}
      aria-current={isHighlighted}
      gap={0}
      padding={0}
      style={isHighlighted && { borderColor: colors.accent }}
    >
      <Column gap={12} padding={16}>
        <CardHeader update={update} feedDate={feedDate} />
        <FinishedSection update={update} compact />
        <NextSection update={update} compact />
        <BlockersSection update={update} compact />
        {comments.length > 0 && <Divider />}
        {comments.slice(-VISIBLE_COMMENT_COUNT).map((comment) => (
          <CommentRow key={comment.id} comment={comment} />
        ))}
      </Column>
      <Divider />
      <Row
        wrap
        gap={4}
        justify="space-between"
        style={{ paddingHorizontal: 8, paddingVertical: 2 }}
      >
        <Button
          small
          ground="clear"
          pressedGround="fill"
          icon={MessageSquare}
          label={t('comments', { count: comments.length })}
          onPress={onOpen}
          style={{ paddingHorizontal: 8 }}
        />
        {isUnreadByViewer(update) && (
          <Button
            small
            kind={isCurrent ? 'primary' : 'quiet'}
            icon={CheckCheck}
            label={updateStrings(hasNextUnread ? 'markReadAndNext' : 'markRead')}
            disabled={!isOnline}
            onPress={onMarkRead}
          />
        )}
      </Row>
    </Card>
  );
}
