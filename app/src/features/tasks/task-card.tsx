import type { CalendarDate } from '@standup/domain/calendar-date';
import { getNextStatus, isOverdue, type TaskStatus } from '@standup/domain/task';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/reachability.ts';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatDate, useDateWords } from '../../ui/dates.ts';
import { type Glyph, Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Tappable } from '../../ui/tappable.tsx';
import { Text } from '../../ui/text.tsx';
import { type ColorName, radius, TOUCH_TARGET } from '../../ui/tokens.ts';
import { getTaskElementId } from './focus-order.ts';
import type { LocalTask } from './queued-tasks.ts';
import { useStrings } from './strings.ts';
import { PRIORITY_ICONS, STATUS_ICONS } from './task-icons.ts';

interface Attribute {
  glyph: Glyph;
  color: ColorName;
  text: string;
  /** Replaces `text` for screen readers, which do not get the icon. */
  label?: string;
}

function useAttributes(task: LocalTask, today: CalendarDate): Attribute[] {
  const t = useStrings();
  const dateWords = useDateWords();
  const isOnline = useOnline();
  const attributes: Attribute[] = [];

  if (task.due) {
    const isThisYear = task.due.slice(0, 4) === today.slice(0, 4);
    const date = isThisYear ? dateWords.day(task.due, today) : formatDate(task.due, 'withYear');
    attributes.push(
      isOverdue(task, today)
        ? { glyph: CircleAlert, color: 'danger', text: t('overdueSince', { date }) }
        : { glyph: CalendarDays, color: 'textMuted', text: date, label: t('dueOn', { date }) },
    );
  }
  const priority = t(task.priority);
  const label = t('priorityLabel', { priority });
  attributes.push({ ...PRIORITY_ICONS[task.priority], text: priority, label });
  if (task.isQueued && !isOnline)
    attributes.push({ glyph: CloudUpload, color: 'textFaint', text: t('waiting') });
  return attributes;
}

export interface TaskCardProps {
  task: LocalTask;
  today: CalendarDate;
  /** In a column, whose heading shows the status, the title gets the card's full width. */
  isInColumn: boolean;
  onMove: (move: { task: LocalTask; status: TaskStatus }) => void;
  onOpenMenu: (task: LocalTask) => void;
}

export const TaskCard = memo(function TaskCard({
  task,
  today,
  isInColumn,
  onMove,
  onOpenMenu,
}: TaskCardProps) {
  const t = useStrings();
  const attributes = useAttributes(task, today);
  const nextStatus = getNextStatus(task.status);

  return (
    <Card gap={0} padding={0} style={styles.card}>
      <Tappable
        id={getTaskElementId(task)}
        aria-label={[task.title, ...attributes.map(({ text, label }) => label ?? text)].join(', ')}
        accessibilityHint={nextStatus ? t('moveHint', { status: t(nextStatus) }) : undefined}
        onPress={() => nextStatus && onMove({ task, status: nextStatus })}
        onLongPress={() => onOpenMenu(task)}
        style={[styles.content, !isInColumn && styles.contentBesideMenu]}
      >
        {!isInColumn && <Icon {...STATUS_ICONS[task.status]} size={22} />}
        <Column gap={isInColumn ? 8 : 4} grow>
          <Text
            preset={isInColumn ? 'secondary' : 'body'}
            weight="medium"
            color={nextStatus ? 'text' : 'textMuted'}
          >
            {task.title}
          </Text>
          <Row wrap gap={4} style={isInColumn && styles.columnAttributes}>
            {attributes.map(({ glyph, color, text }, index) => (
              <Row
                key={index}
                gap={4}
                style={[
                  styles.attribute,
                  isInColumn && index === attributes.length - 1 && styles.attributeBesideMenu,
                ]}
              >
                <Icon glyph={glyph} size={14} color={color} />
                <Text preset={isInColumn ? 'caption' : 'label'} weight="medium" color={color}>
                  {text}
                </Text>
              </Row>
            ))}
          </Row>
        </Column>
      </Tappable>
      <IconButton
        label={t('menu', { title: task.title })}
        icon={Ellipsis}
        color="outline"
        onPress={() => onOpenMenu(task)}
        style={[styles.menu, isInColumn ? styles.menuAtBottom : styles.menuAtTop]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  content: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: radius.card },
  contentBesideMenu: { paddingRight: TOUCH_TARGET },
  columnAttributes: { paddingBottom: 4 },
  attribute: { maxWidth: '100%', paddingRight: 8 },
  attributeBesideMenu: { paddingRight: 28 },
  menu: { position: 'absolute', right: 0, borderRadius: radius.card },
  menuAtTop: { top: 0 },
  menuAtBottom: { bottom: 0 },
});
